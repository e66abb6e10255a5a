import { View } from 'react-native';

import type { WrongPick } from '../../core/chat/judging/judgeReply';
import type { Dictionary } from '../../core/dictionary/dictionary';
import { Text } from '../../ui/Text';
import { explainWrongPick, formatWrongPickQuestion } from './wrongPickText';

interface WrongPickNoteProps {
  wrongPick: WrongPick;
  dictionary: Dictionary;
}

export function WrongPickNote({ wrongPick, dictionary }: WrongPickNoteProps) {
  return (
    <View accessible>
      <Text preset="strong">{formatWrongPickQuestion(wrongPick)}</Text>
      <Text preset="small" color="muted">
        {explainWrongPick(wrongPick, dictionary)}
      </Text>
    </View>
  );
}

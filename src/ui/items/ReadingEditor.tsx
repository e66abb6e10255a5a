import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';

import type { Dictionary } from '../../core/dictionary/dictionary';
import { MAX_HANZI_LENGTH } from '../../core/words/customItem';
import { chooseDraftReading, type ItemDraft } from '../../core/words/itemDraft';
import { extractHanCharacters } from '../../core/zhuyin/han';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import { t } from '../../i18n/i18n';
import { Chip } from '../Chip';
import { Row } from '../layout';
import { AnnotatedText, type CharacterMark } from './AnnotatedText';
import { ZhuyinEntryDialog } from './ZhuyinEntryDialog';

interface ReadingEditorProps {
  draft: ItemDraft;
  onChange: (draft: ItemDraft) => void;
  dictionary: Dictionary;
  arrangement: KeyboardArrangement;
  /** Otherwise only characters with several readings, or none, can be changed. */
  isEveryCharacterEditable: boolean;
}

/** Text far over the length limit cannot be saved, and would take long to lay out. */
function truncateHanzi(hanzi: string): string {
  const characters = Array.from(hanzi);
  const maxLength = 2 * MAX_HANZI_LENGTH;
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : hanzi;
}

/** Annotated text in which tapping a character offers its other readings. */
export function ReadingEditor({
  draft,
  onChange,
  dictionary,
  arrangement,
  isEveryCharacterEditable,
}: ReadingEditorProps) {
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const [isTypingReading, setIsTypingReading] = useState(false);
  const selectedCharacter = extractHanCharacters(draft.hanzi)[selectedIndex];

  function getMark(index: number, character: string): CharacterMark | undefined {
    if (!draft.zhuyin[index]) return 'error';
    if (index === selectedIndex) return 'selected';
    const isEditable =
      isEveryCharacterEditable ||
      draft.chosenReadings[index] !== undefined ||
      dictionary.listReadingOptions(character).length > 1;
    return isEditable ? 'editable' : undefined;
  }

  function selectCharacter(index: number): void {
    const isUnknown = !draft.zhuyin[index];
    setSelectedIndex(index === selectedIndex && !isUnknown ? -1 : index);
    setIsTypingReading(isUnknown);
  }

  function chooseReading(reading: string): void {
    onChange(chooseDraftReading(draft, selectedIndex, reading, dictionary));
    setIsTypingReading(false);
  }

  return (
    <>
      <AnnotatedText
        hanzi={truncateHanzi(draft.hanzi)}
        zhuyin={draft.zhuyin}
        getMark={getMark}
        onPressCharacter={selectCharacter}
      />
      {selectedCharacter && (
        <Row wrap role="group" aria-label={t('items.readingsOf', { character: selectedCharacter })}>
          {dictionary.listReadingOptions(selectedCharacter).map(({ reading, exampleWord }) => (
            <Chip
              key={reading}
              isChinese
              label={`${reading} ${exampleWord}`.trim()}
              selected={reading === draft.zhuyin[selectedIndex]}
              onPress={() => chooseReading(reading)}
            />
          ))}
          <Chip
            icon={KeyboardIcon}
            label={t('items.typeReading')}
            onPress={() => setIsTypingReading(true)}
          />
        </Row>
      )}
      {selectedCharacter && isTypingReading && (
        <ZhuyinEntryDialog
          character={selectedCharacter}
          arrangement={arrangement}
          onSubmit={chooseReading}
          onDismiss={() => setIsTypingReading(false)}
        />
      )}
    </>
  );
}

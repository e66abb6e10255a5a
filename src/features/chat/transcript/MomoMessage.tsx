import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import type { ChatLine } from '../../../core/chat/chat';
import { t } from '../../../i18n/i18n';
import { getMeaning } from '../../../i18n/meanings';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CHINESE_LANGUAGE } from '../../../ui/theme/fontFamilies';
import { Touchable } from '../../../ui/Touchable';
import { MessageText } from '../MessageText';
import { ZhuyinLine } from '../ZhuyinLine';
import { BUBBLE_PADDING, MomoBubble } from './MomoBubble';

interface MomoMessageProps {
  line: ChatLine;
  /** Shown above the line, in the learner's language. */
  introduction?: string;
}

/** A scripted line from Momo. A tap shows its Zhuyin and meaning. */
export function MomoMessage({ line, introduction }: MomoMessageProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <MomoBubble>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('chat.message.hint')}
        accessibilityLanguage={isExpanded || introduction ? undefined : CHINESE_LANGUAGE}
        onPress={() => setIsExpanded(!isExpanded)}
        style={BUBBLE_PADDING}
      >
        {introduction !== undefined && <Text preset="small">{introduction}</Text>}
        <Row>
          <MessageText>{line.hanzi}</MessageText>
          <Icon icon={Languages} color={isExpanded ? 'primary' : 'muted'} size={14} />
        </Row>
        {isExpanded && (
          <>
            <ZhuyinLine syllables={line.zhuyin} />
            <Text preset="small" color="muted">
              {getMeaning(line)}
            </Text>
          </>
        )}
      </Touchable>
    </MomoBubble>
  );
}

import { ScrollView } from 'react-native';

import type { Exchange } from '../../../core/chat/conversation';
import { t } from '../../../i18n/i18n';
import { Chip } from '../../../ui/Chip';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import type { ChatController } from '../ChatController';
import { MessageText } from '../MessageText';
import { ZhuyinLine } from '../ZhuyinLine';
import { getReplyPrompt } from './getReplyPrompt';

interface ReplyCardProps {
  controller: ChatController;
  exchange: Exchange;
}

/** Tells the learner what to reply, or what to correct. It scrolls only at large text sizes. */
export function ReplyCard({ controller, exchange }: ReplyCardProps) {
  const styles = useStyles();
  const { label, meaning, hanzi, zhuyin } = getReplyPrompt(exchange, controller.resources);
  return (
    <ScrollView
      testID="reply-card"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={styles.card}
      contentContainerStyle={styles.content}
    >
      <Column fill>
        <Text preset="small" color="muted">
          {label}
        </Text>
        {meaning !== undefined && <Text preset="strong">{meaning}</Text>}
        {hanzi !== undefined && (
          <Row wrap style={styles.answer}>
            <MessageText>{hanzi}</MessageText>
            {zhuyin && <ZhuyinLine syllables={zhuyin} />}
          </Row>
        )}
      </Column>
      {!zhuyin && <Chip label={t('chat.reply.reveal')} onPress={controller.revealReply} />}
      {exchange.attempts.length > 0 && (
        <Chip label={t('chat.reply.skip')} onPress={controller.skipTurn} />
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexGrow: 0, borderRadius: RADII.md, backgroundColor: colors.primaryTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    paddingLeft: SPACING.md,
  },
  answer: { rowGap: 0 },
}));

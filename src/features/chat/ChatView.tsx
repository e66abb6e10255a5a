import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { ComposerKeyboard } from '../../ui/composer/ComposerKeyboard';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import {
  KeyboardSafeView,
  useSystemKeyboardHeight,
} from '../../ui/systemKeyboard/keyboardAvoidance';
import { useIsShortScreen } from '../../ui/theme/screenSize';
import { createStylesHook } from '../../ui/theme/theme';
import { CONTENT_WIDTHS, SPACING } from '../../ui/theme/tokens';
import type { ChatController } from './ChatController';
import { ChatHeader } from './ChatHeader';
import { ReplyCard } from './reply/ReplyCard';
import { ReplyRow } from './reply/ReplyRow';
import { Transcript } from './transcript/Transcript';

/** The height of the header and one message. The reply card scrolls rather than take it. */
const MIN_MESSAGES_HEIGHT = 100;

interface ChatViewProps {
  controller: ChatController;
  /** False while a dialog or another screen covers the chat. */
  isActive: boolean;
  onChooseKeyboard: () => void;
  onOpenSummary: () => void;
}

export const ChatView = observer(function ChatView({
  controller,
  isActive,
  onChooseKeyboard,
  onOpenSummary,
}: ChatViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsShortScreen();
  const isSystemKeyboardVisible = useSystemKeyboardHeight() > 0;
  const { settings } = useStores();
  const { systemKeyboardOn } = settings.current;
  const { conversation, resources } = controller;
  const exchange = conversation.currentExchange;
  const isAppKeyboardVisible = exchange !== null && !systemKeyboardOn;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAppKeyboardVisible || isSystemKeyboardVisible ? 0 : insets.bottom,
  };

  const content = (
    <View style={[isSideBySide ? styles.sideBySide : styles.stacked, safeArea]}>
      <View style={styles.messages}>
        <ChatHeader
          chatId={resources.chatId}
          conversation={conversation}
          onChooseKeyboard={onChooseKeyboard}
        />
        <Transcript conversation={conversation} resources={resources} />
      </View>
      <View style={[styles.reply, isSideBySide && styles.sideReply]}>
        {exchange ? (
          <>
            <ReplyCard controller={controller} exchange={exchange} />
            <ReplyRow
              controller={controller}
              usesSystemKeyboard={systemKeyboardOn}
              isActive={isActive}
            />
          </>
        ) : (
          <Button label={t('chat.summary.open')} onPress={onOpenSummary} />
        )}
      </View>
    </View>
  );

  return (
    <KeyboardSafeView role="main" testID="chat" style={styles.screen}>
      <FontScaleLimit>
        {isAppKeyboardVisible ? (
          <ComposerKeyboard
            composer={controller.composer}
            arrangement={settings.keyboardArrangement}
            isEnabled={isActive}
            onSubmit={controller.sendReply}
          >
            {content}
          </ComposerKeyboard>
        ) : (
          content
        )}
      </FontScaleLimit>
    </KeyboardSafeView>
  );
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  stacked: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' },
  sideBySide: { flex: 1, flexDirection: 'row' },
  messages: { flex: 1, minHeight: MIN_MESSAGES_HEIGHT },
  reply: { flexShrink: 1, gap: 6, paddingHorizontal: SPACING.md, paddingBottom: 6 },
  sideReply: { width: '50%', justifyContent: 'flex-end', paddingTop: SPACING.xs },
}));

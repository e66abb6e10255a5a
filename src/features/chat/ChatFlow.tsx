import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { t } from '../../i18n/i18n';
import { Dialog } from '../../ui/Dialog';
import { useLeaveGuard } from '../../ui/navigation/useLeaveGuard';
import { hideToast } from '../../ui/toast';
import { useSessionPause } from '../../ui/useSessionPause';
import { ChatController } from './ChatController';
import { ChatSummary } from './ChatSummary';
import { ChatView } from './ChatView';
import { KeyboardChoice } from './KeyboardChoice';
import type { ChatResources } from './loadChatResources';
import { useChatResult } from './useChatResult';

/** Runs one chat: the conversation, then its summary. */
export function ChatFlow({ resources }: { resources: ChatResources }) {
  const [controller] = useState(() => new ChatController(resources));
  const [isChoosingKeyboard, setIsChoosingKeyboard] = useState(false);
  const [isSummaryRequested, setIsSummaryRequested] = useState(false);
  const result = useChatResult(controller);
  const leaveRequest = useLeaveGuard(!result || result.saveError !== null);
  const isActive = useIsFocused() && !leaveRequest && !isChoosingKeyboard;
  useSessionPause(controller, !isActive);
  const closeKeyboardChoice = () => setIsChoosingKeyboard(false);

  // A toast from the previous screen would cover keys.
  useEffect(hideToast, []);

  function openKeyboardChoice(): void {
    // The system keyboard cannot continue the composer's pending keys.
    controller.composer.commit();
    setIsChoosingKeyboard(true);
  }

  return (
    <>
      {result && isSummaryRequested ? (
        <ChatSummary controller={controller} result={result} />
      ) : (
        <ChatView
          controller={controller}
          isActive={isActive}
          onChooseKeyboard={openKeyboardChoice}
          onOpenSummary={() => setIsSummaryRequested(true)}
        />
      )}
      {isChoosingKeyboard && (
        <Dialog
          title={t('chat.keyboard.title')}
          dismissLabel={t('common.done')}
          onDismiss={closeKeyboardChoice}
        >
          <KeyboardChoice onOpenGuide={closeKeyboardChoice} />
        </Dialog>
      )}
      {leaveRequest && (
        <Dialog
          title={t('chat.leave.title')}
          message={t('chat.leave.message')}
          dismissLabel={t('chat.leave.stay')}
          onDismiss={leaveRequest.cancel}
          action={{
            label: t('chat.leave.confirm'),
            variant: 'danger',
            onPress: leaveRequest.confirm,
          }}
        />
      )}
    </>
  );
}

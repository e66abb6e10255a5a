import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Cat } from '../../ui/cat/Cat';
import { SpeechBubble } from '../../ui/cat/SpeechBubble';
import { Row } from '../../ui/layout';
import { scheduleAfterFrame } from '../../ui/scheduleAfterFrame';
import { LIVE_REGION_PROPS, useAnnouncement } from '../../ui/useAnnouncement';
import { getCoachMessage, getToneReminder } from './coachMessage';
import type { PracticeSession } from './PracticeSession';

const IDLE_TIMEOUT_MS = 1200;

function CoachBubble({ session }: { session: PracticeSession }) {
  const [message, setMessage] = useState(() => getCoachMessage(session));
  useAnnouncement(message);

  useEffect(() => {
    let idleTimeout: ReturnType<typeof setTimeout> | undefined;
    function updateMessage(): void {
      const newMessage = getCoachMessage(session);
      setMessage(newMessage);
      clearTimeout(idleTimeout);
      if (newMessage) return;
      idleTimeout = setTimeout(() => setMessage(getToneReminder(session)), IDLE_TIMEOUT_MS);
    }
    const dispose = reaction(() => session.typing, updateMessage, {
      scheduler: scheduleAfterFrame,
    });
    return () => {
      dispose();
      clearTimeout(idleTimeout);
    };
  }, [session]);

  return message && <SpeechBubble message={message} maxFontSizeMultiplier={1.2} />;
}

export function CoachLine({ session }: { session: PracticeSession }) {
  return (
    <Row {...LIVE_REGION_PROPS} testID="coach" style={styles.row}>
      <Cat size={56} />
      <CoachBubble session={session} />
    </Row>
  );
}

// The space is reserved, so that the prompt does not move when a message appears.
const styles = StyleSheet.create({ row: { minHeight: 78 } });

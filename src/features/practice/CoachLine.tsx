import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Cat } from '../../ui/cat/Cat';
import { SpeechBubble } from '../../ui/cat/SpeechBubble';
import { Row } from '../../ui/layout';
import { Coach } from './Coach';
import type { PracticeSession } from './PracticeSession';

const CoachMessage = observer(function CoachMessage({ coach }: { coach: Coach }) {
  return coach.message && <SpeechBubble message={coach.message} maxFontSizeMultiplier={1.2} />;
});

export function CoachLine({ session }: { session: PracticeSession }) {
  const [coach] = useState(() => new Coach(session));
  useEffect(() => coach.startIdleTimer(), [coach]);
  return (
    <Row aria-live="polite" testID="coach" style={styles.row}>
      <Cat size={56} />
      <CoachMessage coach={coach} />
    </Row>
  );
}

// The height is fixed, so that the prompt does not move when a message appears.
const styles = StyleSheet.create({ row: { height: 78 } });

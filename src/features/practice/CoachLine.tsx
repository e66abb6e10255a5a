import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Cat } from '../../ui/cat/Cat';
import { SpeechBubble } from '../../ui/cat/SpeechBubble';
import { Row } from '../../ui/layout';
import { LIVE_REGION_PROPS, useAnnouncement } from '../../ui/useAnnouncement';

const MESSAGE_DELAY_MS = 1200;

interface CoachLineProps {
  message: string | undefined;
  /** Shows the message only if it is still current after `MESSAGE_DELAY_MS`. */
  isDelayed: boolean;
}

function CoachBubble({ message, isDelayed }: CoachLineProps) {
  const [isVisible, setIsVisible] = useState(!isDelayed);
  useAnnouncement(isVisible ? message : null);
  useEffect(() => {
    if (isVisible) return;
    const timeout = setTimeout(() => setIsVisible(true), MESSAGE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isVisible]);
  return isVisible && message && <SpeechBubble message={message} maxFontSizeMultiplier={1.2} />;
}

export const CoachLine = memo(function CoachLine(props: CoachLineProps) {
  return (
    <Row {...LIVE_REGION_PROPS} testID="coach" style={styles.row}>
      <Cat size={56} />
      <CoachBubble key={props.message} {...props} />
    </Row>
  );
});

// The space is reserved, so that the prompt does not move when a message appears.
const styles = StyleSheet.create({ row: { minHeight: 78, pointerEvents: 'box-only' } });

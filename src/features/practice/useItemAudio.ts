import { autorun } from 'mobx';
import { useCallback, useEffect } from 'react';

import { isCourseItem } from '../../core/course/course';
import { useServices } from '../../services/services';
import { scheduleAfterFrame } from '../../ui/scheduleAfterFrame';
import type { PracticeSession } from './PracticeSession';

/** Autoplays each item if the setting is on, and returns a function that plays the current one. */
export function useItemAudio(session: PracticeSession): () => void {
  const { clipPlayer, speech } = useServices();
  const { voice, autoplay } = session.settings;

  const playItem = useCallback(() => {
    const item = session.target?.item;
    if (!item) return;
    if (isCourseItem(item)) {
      speech.stopSpeaking();
      clipPlayer.playClip(item.id, voice);
    } else {
      clipPlayer.stopClip();
      speech.speakText(item.hanzi);
    }
  }, [clipPlayer, session, speech, voice]);

  useEffect(() => {
    function startItem(): void {
      if (autoplay) playItem();
      const nextItem = session.plan.items[session.itemIndex + (autoplay ? 1 : 0)];
      if (nextItem && isCourseItem(nextItem)) clipPlayer.preloadClip(nextItem.id, voice);
    }
    const dispose = autorun(startItem, { scheduler: scheduleAfterFrame });
    return () => {
      dispose();
      clipPlayer.stopClip();
      speech.stopSpeaking();
    };
  }, [autoplay, clipPlayer, playItem, session, speech, voice]);

  return playItem;
}

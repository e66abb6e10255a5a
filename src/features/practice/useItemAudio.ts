import { autorun } from 'mobx';
import { useCallback, useEffect } from 'react';

import { useServices } from '../../services/services';
import type { PracticeSession } from './PracticeSession';

/** Autoplays each item if the setting is on, and returns a function that plays the current one. */
export function useItemAudio(session: PracticeSession): () => void {
  const { clipPlayer } = useServices();
  const { voice, autoplay } = session.settings;

  const playItem = useCallback(() => {
    if (session.target) clipPlayer.playClip(session.target.item.id, voice);
  }, [clipPlayer, session, voice]);

  useEffect(() => {
    const dispose = autorun(() => {
      if (autoplay) playItem();
      const nextItem = session.plan.items[session.itemIndex + (autoplay ? 1 : 0)];
      if (nextItem) clipPlayer.preloadClip(nextItem.id, voice);
    });
    return () => {
      dispose();
      clipPlayer.stopClip();
    };
  }, [autoplay, clipPlayer, playItem, session, voice]);

  return playItem;
}

import { useCallback, useEffect } from 'react';

import { isCourseItem } from '../../core/course/course';
import type { Exercise } from '../../core/practice/practiceState';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { useIsVoiceMissing } from '../../ui/useIsVoiceMissing';

/** Autoplays `exercise` if its cues say so. Items outside the course use the device's voice. */
export function useItemAudio(exercise: Exercise, nextExercise: Exercise | undefined) {
  const { clipPlayer, speech } = useServices();
  const { voice } = useStores().settings.current;
  const hasClip = isCourseItem(exercise.item);
  const isVoiceMissing = useIsVoiceMissing(!hasClip) && !hasClip;
  const isAutoplayed = exercise.cues.sound === 'autoplay';
  const preloadedItem = (isAutoplayed ? nextExercise : exercise)?.item;

  const playItem = useCallback(() => {
    if (hasClip) {
      speech.stopSpeaking();
      clipPlayer.playClip(exercise.item.id, voice);
    } else {
      clipPlayer.stopClip();
      speech.speakText(exercise.item.hanzi);
    }
  }, [clipPlayer, speech, voice, exercise, hasClip]);

  useEffect(() => {
    if (isAutoplayed) playItem();
  }, [isAutoplayed, playItem]);

  useEffect(() => {
    if (preloadedItem && isCourseItem(preloadedItem))
      clipPlayer.preloadClip(preloadedItem.id, voice);
  }, [clipPlayer, voice, preloadedItem]);

  useEffect(
    () => () => {
      clipPlayer.stopClip();
      speech.stopSpeaking();
    },
    [clipPlayer, speech],
  );

  return { playItem, isVoiceMissing };
}

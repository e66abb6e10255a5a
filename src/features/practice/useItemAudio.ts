import { useCallback, useEffect } from 'react';

import { isCourseItem, isCourseWordOrSentence } from '../../core/course/course';
import type { Exercise } from '../../core/practice/practiceState';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { useIsVoiceMissing } from '../../ui/useIsVoiceMissing';

/**
 * Autoplays `exercise` if its cues say so. Items outside the course use the device's voice. With
 * `deviceVoiceOn`, so do the course's words and sentences, which fall back to their clips.
 */
export function useItemAudio(exercise: Exercise, nextExercise: Exercise | undefined) {
  const { clipPlayer, speech } = useServices();
  const { voice, deviceVoiceOn } = useStores().settings.current;
  const hasClip = isCourseItem(exercise.item);
  const prefersDeviceVoice = !hasClip || (deviceVoiceOn && isCourseWordOrSentence(exercise.item));
  const isDeviceVoiceMissing = useIsVoiceMissing(prefersDeviceVoice);
  const usesClip = hasClip && (!prefersDeviceVoice || isDeviceVoiceMissing);
  const isAutoplayed = exercise.cues.sound === 'autoplay';
  const preloadedItem = (isAutoplayed ? nextExercise : exercise)?.item;

  const playItem = useCallback(() => {
    if (usesClip) {
      speech.stopSpeaking();
      clipPlayer.playClip(exercise.item.id, voice);
    } else {
      clipPlayer.stopClip();
      speech.speakText(exercise.item.hanzi);
    }
  }, [clipPlayer, speech, voice, exercise, usesClip]);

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

  return { playItem, isVoiceMissing: isDeviceVoiceMissing && !hasClip };
}

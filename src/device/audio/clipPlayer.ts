import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Voice } from '../../core/course/courseItem';
import type { ClipPlayer } from '../../services/clipPlayer';
import { getClipAsset } from './getClipAsset';

/** One native player for the current clip, and one for the next. */
const MAX_PLAYER_COUNT = 2;

interface LoadedClip {
  readonly player: AudioPlayer;
  asset: number;
}

function logAudioError(error: unknown): void {
  console.warn('Audio playback failed:', error);
}

export function createClipPlayer(): ClipPlayer {
  const loadedClips: LoadedClip[] = [];
  let currentPlayer: AudioPlayer | undefined;

  /** Reuses native players, because Android blocks both threads while it creates one. */
  function loadPlayer(itemId: string, voice: Voice): AudioPlayer {
    const asset = getClipAsset(itemId, voice);
    const loadedClip = loadedClips.find((clip) => clip.asset === asset);
    if (loadedClip) return loadedClip.player;

    const idleClip = loadedClips.find((clip) => clip.player !== currentPlayer);
    if (idleClip && loadedClips.length === MAX_PLAYER_COUNT) {
      idleClip.player.replace(asset);
      idleClip.asset = asset;
      return idleClip.player;
    }
    // By default iOS deactivates the audio session on `pause`, which delays the next clip.
    const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
    loadedClips.push({ player, asset });
    return player;
  }

  async function playFromStart(player: AudioPlayer): Promise<void> {
    await player.seekTo(0);
    if (player === currentPlayer) player.play();
  }

  function stopClip(): void {
    currentPlayer?.pause();
    currentPlayer = undefined;
  }

  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    logAudioError,
  );

  return {
    preloadClip: loadPlayer,
    playClip(itemId, voice) {
      stopClip();
      currentPlayer = loadPlayer(itemId, voice);
      playFromStart(currentPlayer).catch(logAudioError);
    },
    stopClip,
  };
}

import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Voice } from '../../core/course/courseItem';
import type { ClipPlayer } from '../../services/clipPlayer';
import { getClipAsset } from './getClipAsset';

function logAudioError(error: unknown): void {
  console.warn('Audio playback failed:', error);
}

export function createClipPlayer(): ClipPlayer {
  const playersByAsset = new Map<number, AudioPlayer>();
  let currentPlayer: AudioPlayer | undefined;

  /** Keeps at most two native players: the current clip's and the one that is returned. */
  function loadPlayer(itemId: string, voice: Voice): AudioPlayer {
    const asset = getClipAsset(itemId, voice);
    const loadedPlayer = playersByAsset.get(asset);
    if (loadedPlayer) return loadedPlayer;

    for (const [otherAsset, otherPlayer] of playersByAsset) {
      if (otherPlayer === currentPlayer) continue;
      otherPlayer.remove();
      otherPlayer.release();
      playersByAsset.delete(otherAsset);
    }
    // By default iOS deactivates the audio session on `pause`, which delays the next clip.
    const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
    playersByAsset.set(asset, player);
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

import type { Haptics } from '../../services/haptics';

function vibrateDevice(durationMs: number): void {
  // Safari and Firefox have no Vibration API.
  if ('vibrate' in navigator) navigator.vibrate(durationMs);
}

export const haptics: Haptics = {
  signalKeyPress: () => vibrateDevice(6),
  signalKeyError: () => vibrateDevice(25),
};

import { Dimensions } from 'react-native';

export function setWindowSize({ width, height, fontScale = 1 }) {
  const metrics = { width, height, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

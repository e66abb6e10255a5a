import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createMemoryStore } from '../../dev/fakes/memoryStore';

export function createTestServices(overrides = {}) {
  return {
    keyValueStore: createMemoryStore(),
    clipPlayer: { preloadClip: jest.fn(), playClip: jest.fn(), stopClip: jest.fn() },
    haptics: { signalKeyPress: jest.fn(), signalKeyError: jest.fn() },
    HardwareKeyListener: (props) => <View testID="hardware-keyboard" {...props} />,
    deviceArrangement: 'iphone',
    loadFonts: async () => {},
    createUuid: randomUUID,
    ...overrides,
  };
}

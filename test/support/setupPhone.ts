// When it sees Node's Buffer, this library assumes Node's TextDecoder. A phone has no Buffer and a
// UTF-8-only TextDecoder, so the library is loaded as it would be there.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// React's development build captures a stack for each element, and Jest sets this limit to 100.
Error.stackTraceLimit = 10;

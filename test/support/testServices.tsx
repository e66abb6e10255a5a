import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { fixedTextRecognizer } from '../../dev/fakes/fixedTextRecognizer';
import { fetchFixedCapabilities, fixedTranslator } from '../../dev/fakes/fixedTranslator';
import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { computeSha256 } from '../../tools/computeSha256';
import { loadDictionaryFromDisk } from '../../tools/dictionary/loadDictionaryFromDisk';
import { loadInputMethodFromDisk } from '../../tools/inputMethod/loadInputMethodFromDisk';

export function createFakeConnectivity(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeSpeech(isAvailable) {
  return {
    subscribeToAvailability(listener) {
      listener(isAvailable);
      return () => {};
    },
    speakText: jest.fn(),
    stopSpeaking: jest.fn(),
  };
}

export function createFakeReminders(isPermitted) {
  const reminders = {
    isPermitted,
    scheduledReminder: null,
    requiresOpenApp: false,
    hasPermission: async () => reminders.isPermitted,
    requestPermission: async () => reminders.isPermitted,
    async scheduleReminder(reminder) {
      reminders.scheduledReminder = reminder;
    },
    async cancelReminder() {
      reminders.scheduledReminder = null;
    },
  };
  return reminders;
}

export function createTestServices(overrides = {}) {
  return {
    keyValueStore: createMemoryStore(),
    clipPlayer: { preloadClip: jest.fn(), playClip: jest.fn(), stopClip: jest.fn() },
    speech: createFakeSpeech(true),
    haptics: { signalKeyPress: jest.fn(), signalKeyError: jest.fn() },
    HardwareKeyListener: (props) => <View testID="hardware-keyboard" {...props} />,
    reminders: createFakeReminders(true),
    files: { pickFile: jest.fn(), exportFile: jest.fn(async () => {}) },
    textSharing: { copyText: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    photoPicker: { sources: ['camera', 'library'], pickPhoto: jest.fn() },
    textRecognizer: fixedTextRecognizer,
    connectivity: createFakeConnectivity(true),
    translator: fixedTranslator,
    fetchTranslationCapabilities: fetchFixedCapabilities,
    usageSink: { sendReport: jest.fn(async () => {}) },
    getDeviceLanguage: () => 'en',
    deviceArrangement: 'iphone',
    loadFonts: async () => {},
    loadJapaneseFonts: jest.fn(async () => {}),
    loadDictionary: async () => loadDictionaryFromDisk(),
    loadInputMethod: async () => loadInputMethodFromDisk(),
    computeSha256,
    createUuid: randomUUID,
    ...overrides,
  };
}

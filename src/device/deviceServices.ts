import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { v4 as createUuidV4 } from 'uuid';

import type { Services } from '../services/services';
import { createClipPlayer } from './audio/clipPlayer';
import { loadDictionary } from './dictionary/loadDictionary';
import { computeSha256 } from './files/computeSha256';
import { files } from './files/files';
import { loadFonts, loadJapaneseFonts } from './fonts/loadFonts';
import { detectArrangement } from './input/deviceArrangement';
import { haptics } from './input/haptics';
import { HardwareKeyListener } from './input/HardwareKeyListener';
import { loadInputMethod } from './inputMethod/loadInputMethod';
import { getApiUrl } from './network/apiUrl';
import { connectivity } from './network/connectivity';
import { createHttpTranslator, fetchTranslationCapabilities } from './network/httpTranslator';
import { createHttpUsageSink } from './network/httpUsageSink';
import { photoPicker } from './photos/photoPicker';
import { createTextRecognizer } from './recognition/textRecognizer';
import { createReminders } from './reminders/reminders';
import { textSharing } from './sharing/textSharing';
import { createSpeech } from './speech/speech';
import { createKeyValueStore } from './storage/keyValueStore';
import { STORE_NAME } from './storage/storeName';

/** A learner may have set the device to Chinese, which is not a language to translate from. */
function getDeviceLanguage(): string {
  // On Android, `languageCode` can be an obsolete code, such as "in" for Indonesian. The tag cannot.
  const languageCodes = getLocales().map(({ languageTag }) => languageTag.split('-')[0]);
  return languageCodes.find((languageCode) => languageCode !== 'zh') ?? 'en';
}

export function createDeviceServices({
  apiUrl = getApiUrl(),
  storeName = STORE_NAME,
} = {}): Services {
  return {
    keyValueStore: createKeyValueStore(storeName),
    clipPlayer: createClipPlayer(),
    speech: createSpeech(),
    haptics,
    HardwareKeyListener,
    reminders: createReminders(),
    files,
    textSharing,
    photoPicker,
    textRecognizer: createTextRecognizer(),
    connectivity,
    translator: createHttpTranslator(apiUrl),
    fetchTranslationCapabilities: () => fetchTranslationCapabilities(apiUrl),
    usageSink: createHttpUsageSink(apiUrl),
    deviceArrangement: detectArrangement(),
    getDeviceLanguage,
    loadFonts,
    loadJapaneseFonts,
    loadDictionary,
    loadInputMethod,
    computeSha256,
    // `randomUUID` is missing in a browser page that is served over plain HTTP.
    createUuid: () => createUuidV4({ random: getRandomValues(new Uint8Array(16)) }),
  };
}

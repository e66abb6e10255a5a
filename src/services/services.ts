import { createContext, use } from 'react';

import type { TranslationCapabilities } from '../core/api/translation';
import type { Dictionary } from '../core/dictionary/dictionary';
import type { InputMethod } from '../core/inputMethod/inputMethod';
import type { KeyboardArrangement } from '../core/zhuyin/keyboardGeometry';
import type { ClipPlayer } from './clipPlayer';
import type { Connectivity } from './connectivity';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { HardwareKeyListener } from './hardwareKeyboard';
import type { KeyValueStore } from './keyValueStore';
import type { PhotoPicker } from './photoPicker';
import type { Reminders } from './reminders';
import type { ComputeSha256 } from './sha256';
import type { Speech } from './speech';
import type { TextRecognizer } from './textRecognizer';
import type { TextSharing } from './textSharing';
import type { Translator } from './translator';
import type { UsageSink } from './usageSink';

/** Everything that the app needs from the device or the network. An entry point supplies it. */
export interface Services {
  readonly keyValueStore: KeyValueStore;
  readonly clipPlayer: ClipPlayer;
  readonly speech: Speech;
  readonly haptics: Haptics;
  readonly HardwareKeyListener: HardwareKeyListener;
  readonly reminders: Reminders;
  readonly files: Files;
  readonly textSharing: TextSharing;
  readonly photoPicker: PhotoPicker;
  readonly textRecognizer: TextRecognizer;
  readonly connectivity: Connectivity;
  readonly translator: Translator;
  readonly fetchTranslationCapabilities: () => Promise<TranslationCapabilities>;
  readonly usageSink: UsageSink;
  /** The arrangement of the device's own Zhuyin keyboard. */
  readonly deviceArrangement: KeyboardArrangement;
  /** Returns an ISO 639 code, such as "en". */
  readonly getDeviceLanguage: () => string;
  readonly loadFonts: () => Promise<void>;
  /** Does nothing if the fonts are already loaded. */
  readonly loadJapaneseFonts: () => Promise<void>;
  /** Loads the dictionary on the first call, and returns the same one afterwards. */
  readonly loadDictionary: () => Promise<Dictionary>;
  /** Loads the input method on the first call, and returns the same one afterwards. */
  readonly loadInputMethod: () => Promise<InputMethod>;
  readonly computeSha256: ComputeSha256;
  readonly createUuid: () => string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside a ServicesContext provider');
  return services;
}

import { createDeviceServices } from '../../src/device/deviceServices';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { Services } from '../../src/services/services';
import { openStores } from '../../src/storage/stores';
import { discardingUsageSink } from '../fakes/discardingUsageSink';
import { fixedTextRecognizer } from '../fakes/fixedTextRecognizer';
import { fetchFixedCapabilities, fixedTranslator } from '../fakes/fixedTranslator';
import { seedSampleSessions } from '../sampleData/sampleSessions';
import { seedSampleWords } from '../sampleData/sampleWords';

const DEMO_STORE_NAME = 'zhuyin-typing-tutor-demo';
const SESSION_COUNT = 36;

async function seedIfEmpty(services: Services): Promise<void> {
  const stores = await openStores(services);
  if (stores.settings.current.introDone) return;
  await seedSampleWords(stores);
  await seedSampleSessions(stores, SESSION_COUNT);
}

/** The app starts with a read, so delaying reads keeps it waiting until the store is seeded. */
function delayReads(store: KeyValueStore, ready: Promise<void>): KeyValueStore {
  return {
    ...store,
    readEntries: (prefix, afterKey) => ready.then(() => store.readEntries(prefix, afterKey)),
  };
}

/** Fakes for the network and for text recognition, and a sample learner in a separate store. */
export function createDemoServices(): Services {
  const services = createDeviceServices({ storeName: DEMO_STORE_NAME });
  return {
    ...services,
    keyValueStore: delayReads(services.keyValueStore, seedIfEmpty(services)),
    translator: fixedTranslator,
    fetchTranslationCapabilities: fetchFixedCapabilities,
    textRecognizer: fixedTextRecognizer,
    usageSink: discardingUsageSink,
  };
}

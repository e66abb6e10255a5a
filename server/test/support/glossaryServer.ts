import type { TestContext } from 'node:test';

import type { Environment } from '../../src/settings';
import {
  createEnglishVocabulary,
  loadEnglishLexicons,
} from '../../src/translation/english/englishVocabulary';
import { createLocalProvider } from '../../src/translation/localProvider';
import type { TranslationProvider } from '../../src/translation/translationProvider';
import { startTestServer, type TestServer } from './testServer';

const EMPTY_DICTIONARY = { getCandidates: () => [] };

const glossaryProvider = createLocalProvider('en', (phrasebook) =>
  createEnglishVocabulary(loadEnglishLexicons(phrasebook, EMPTY_DICTIONARY)),
);

/** Starts a server for one test. It omits the dictionary, which is slow to load. */
export async function startGlossaryServer(
  context: TestContext,
  environment: Environment = {},
  extraProviders: readonly TranslationProvider[] = [],
): Promise<TestServer> {
  const translationProviders = [glossaryProvider, ...extraProviders];
  const server = await startTestServer({ environment, translationProviders });
  context.after(server.close);
  return server;
}

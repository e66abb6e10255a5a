import type { TestContext } from 'node:test';

import type { Environment } from '../../src/settings';
import { createEnglishProvider } from '../../src/translation/english/englishProvider';
import { loadGlossary } from '../../src/translation/english/glossary';
import type { TranslationProvider } from '../../src/translation/translationProvider';
import { startTestServer, type TestServer } from './testServer';

const glossaryProvider = createEnglishProvider([loadGlossary()]);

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

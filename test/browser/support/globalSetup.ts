import { startTestServer } from '../../../server/test/support/testServer';
import { resolveProjectPath } from '../../../tools/paths';

/** Serves the production build from the real backend, and returns the teardown function. */
export default async function startAppServer() {
  const server = await startTestServer({
    environment: { WEB_DIRECTORY: resolveProjectPath('dist') },
  });
  process.env.TEST_APP_ORIGIN = server.origin;
  return () => server.close();
}

import { serveDirectory } from '../../../tools/browser/serveDirectory';
import { resolveProjectPath } from '../../../tools/paths';

/** Serves the production build for the whole run, and returns the teardown function. */
export default async function startAppServer() {
  const server = await serveDirectory(resolveProjectPath('dist'));
  process.env.TEST_APP_ORIGIN = server.origin;
  return () => server.close();
}

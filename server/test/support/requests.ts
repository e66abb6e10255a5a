import { errorResponseSchema } from '../../../src/core/api/error';
import { TRANSLATE_PATH } from '../../../src/core/api/translation';
import { USAGE_PATH } from '../../../src/core/api/usage';

interface Server {
  readonly origin: string;
}

export function postBody(
  server: Server,
  path: string,
  body: string,
  headers = {},
): Promise<Response> {
  return fetch(server.origin + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

/** Posts a valid request, with `fields` replacing its defaults. */
export function postTranslation(server: Server, fields = {}, headers = {}): Promise<Response> {
  const request = { text: 'taxi', source: 'en', target: 'zh-TW', ...fields };
  return postBody(server, TRANSLATE_PATH, JSON.stringify(request), headers);
}

/** Posts a valid report for today, with `fields` replacing its defaults. */
export function postUsage(server: Server, fields = {}): Promise<Response> {
  const report = { date: formatUtcDate(0), counts: { app_opened: 1 }, ...fields };
  return postBody(server, USAGE_PATH, JSON.stringify(report));
}

export function formatUtcDate(daysFromToday: number): string {
  return new Date(Date.now() + daysFromToday * 86_400_000).toISOString().slice(0, 10);
}

/** Returns the status and the code of an error response, as in "404 notFound". */
export async function readError(response: Response): Promise<string> {
  return `${response.status} ${errorResponseSchema.parse(await response.json()).error.code}`;
}

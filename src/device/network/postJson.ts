interface PostOptions {
  readonly apiUrl: string | undefined;
  readonly path: string;
  readonly body: unknown;
  /** Covers connecting, sending and reading the whole response. */
  readonly timeoutMs: number;
}

interface TextResponse {
  readonly status: number;
  readonly text: string;
}

async function sendRequest(url: string, body: unknown, signal: AbortSignal): Promise<TextResponse> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    signal,
  });
  return { status: response.status, text: await response.text() };
}

/** Posts `body` to the backend with no cookies and no referrer. Resolves for any HTTP status. */
export async function postJson({
  apiUrl,
  path,
  body,
  timeoutMs,
}: PostOptions): Promise<TextResponse> {
  if (!apiUrl) throw new Error(`Cannot post to ${path}: EXPO_PUBLIC_API_URL is not set`);

  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The timer rejects by itself, so the timeout does not depend on how native code handles an abort.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`POST ${path} timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([sendRequest(apiUrl + path, body, controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

interface ApiRequest {
  readonly apiUrl: string | undefined;
  readonly path: string;
  /** Posted as JSON. Without it, the method is GET. */
  readonly body?: object;
  /** Covers connecting, sending and reading the whole response. */
  readonly timeoutMs: number;
}

interface TextResponse {
  readonly status: number;
  readonly text: string;
}

async function fetchText(
  url: string,
  body: object | undefined,
  signal: AbortSignal,
): Promise<TextResponse> {
  const postOptions = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(url, {
    ...postOptions,
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    signal,
  });
  return { status: response.status, text: await response.text() };
}

/** Calls the backend with no cookies and no referrer. Resolves for any HTTP status. */
export async function sendApiRequest({
  apiUrl,
  path,
  body,
  timeoutMs,
}: ApiRequest): Promise<TextResponse> {
  if (!apiUrl) throw new Error(`Cannot request ${path}: EXPO_PUBLIC_API_URL is not set`);

  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The timer rejects by itself, so the timeout does not depend on how native code handles an abort.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The request for ${path} timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([fetchText(apiUrl + path, body, controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export function replyWithJson(status, body, headers = {}) {
  return (response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify(body));
}

export function formatReply(translation, status = 'translated') {
  return JSON.stringify({ status, translation });
}

export function createCompletion(message, finishReason = 'stop') {
  const choice = {
    index: 0,
    message: { role: 'assistant', ...message },
    finish_reason: finishReason,
  };
  return { object: 'chat.completion', choices: [choice] };
}

export function replyWithText(content) {
  return replyWithJson(200, createCompletion({ content }));
}

export function replyWithTranslation(translation) {
  return replyWithText(formatReply(translation));
}

/** Starts a chat endpoint that uses one handler for each request, and then repeats the last. */
export async function startFakeModel(context, ...handlers) {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    const handleRequest = handlers[requests.length] ?? handlers.at(-1);
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    handleRequest(response);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => httpServer.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${httpServer.address().port}/v1`, requests, httpServer };
}

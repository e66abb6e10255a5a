import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

function connectToDatabase(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** Starts a TCP proxy to PostgreSQL, with which a test can simulate an outage. */
export async function startDatabaseProxy(context, databaseUrl) {
  const sockets = new Set();
  let isFrozen = false;
  const proxy = createServer((socket) => {
    sockets.add(socket);
    if (!isFrozen) pipeline(socket, connectToDatabase(databaseUrl), socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();

  function stop() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  }
  context.after(stop);

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', port);
  return {
    url: url.href,
    stop,
    restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    /** Keeps connections open and forwards nothing, as in a network partition. */
    freeze() {
      isFrozen = true;
      for (const socket of sockets) socket.unpipe();
    },
  };
}

import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';

import { createTestDatabase } from '../../../../test/support/test-database.ts';

/** Creates a test database whose `url` leads through a TCP proxy on loopback. */
export async function createProxiedDatabase() {
  const database = await createTestDatabase();
  const { host, port } = new pg.Client(database.url);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isDisconnected = false;
  let triggerText = null;

  function disconnect() {
    isDisconnected = true;
    for (const socket of sockets) socket.destroy();
  }

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy()).on('close', () => sockets.delete(source));
    source.pipe(destination);
  }

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    if (isDisconnected) return clientSocket.resetAndDestroy();
    clientSocket.on('data', (chunk) => {
      if (triggerText && chunk.includes(triggerText)) disconnect();
    });
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(database.url);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.address().port);
  return {
    url: url.href,
    /** Closes every connection, and refuses new ones until `reconnect`. */
    disconnect,
    /** Disconnects in place of forwarding the next statement that contains `statementText`. */
    disconnectAt(statementText) {
      triggerText = statementText;
    },
    reconnect() {
      isDisconnected = false;
      triggerText = null;
    },
    async drop() {
      disconnect();
      proxy.close();
      await database.drop();
    },
  };
}

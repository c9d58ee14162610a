import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerOptions,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {replyToUnreadable} from './http/errors';
import {PlainError} from './PlainError';

const TIME_LIMITS = {
  headersTimeout: 15_000,
  requestTimeout: 30_000,
  connectionsCheckingInterval: 5000,
  // Longer than a proxy's usual 60 s, so that it never reuses a connection as we close it.
  keepAliveTimeout: 65_000,
};
const STALLED_REPLY_MS = 120_000;
const CLOSING_GRACE_MS = 10_000;

function explain({code}: NodeJS.ErrnoException, port: number, host?: string) {
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${port} is already in use. Stop the program that holds it, or set PORT to another.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Set PORT to 1024 or above.`;
    default:
      return `Cannot listen on ${host ?? 'this machine'} (${code}). Set LISTEN_HOST to one of its own addresses.`;
  }
}

/** Serves `handler`. `close` takes no new connection, and lets the requests under way finish. */
export async function listen(
  handler: RequestListener,
  port: number,
  host?: string,
  options?: ServerOptions,
) {
  let underWay = 0;

  const server = createServer(
    {...TIME_LIMITS, ...options},
    (request, response) => {
      underWay++;
      response.on('close', () => {
        underWay--;
        hangUpIfDone();
      });
      if (!server.listening) {
        response.setHeader('Connection', 'close');
      }
      handler(request, response);
    },
  );

  function hangUpIfDone() {
    if (underWay === 0 && !server.listening) {
      server.closeAllConnections();
    }
  }

  server.setTimeout(STALLED_REPLY_MS).on('clientError', replyToUnreadable);
  await once(server.listen(port, host), 'listening').catch(error => {
    throw new PlainError(explain(error, port, host));
  });

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close');
      const grace = setTimeout(
        () => server.closeAllConnections(),
        CLOSING_GRACE_MS,
      );
      hangUpIfDone();
      await closed;
      clearTimeout(grace);
    },
  };
}

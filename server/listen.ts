import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {PlainError} from './PlainError';

export async function listen(
  handler: RequestListener,
  port: number,
  host?: string,
) {
  const server = createServer(handler);
  await once(server.listen(port, host), 'listening').catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new PlainError(
          `Port ${port} is already in use. Stop the program that holds it, or set PORT to another.`,
        )
      : error;
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {PlainError} from '../server/PlainError';

/** Serves the browser app with Vite, and returns its port. */
export async function serveApp(host: string, port: number, apiUrl: string) {
  const {createServer} = await import('vite');
  const vite = await createServer({
    root: path.join(__dirname, 'browser'),
    logLevel: 'warn',
    clearScreen: false,
    server: {
      host,
      port,
      strictPort: true,
      proxy: {
        '/api/': {target: apiUrl, rewrite: url => url.replace(/^\/api/, '')},
        '/map-page/': apiUrl,
      },
    },
  });
  await vite.listen().catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EACCES') {
      throw new PlainError(
        `This user may not listen on port ${port}. Set APP_PORT to 1024 or above.`,
      );
    }
    // Vite gives this one no code.
    throw /already in use/.test(error.message)
      ? new PlainError(
          `Port ${port} is already in use. Stop the program that holds it, or set APP_PORT to another.`,
        )
      : error;
  });
  return (vite.httpServer!.address() as AddressInfo).port;
}

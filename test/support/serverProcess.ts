import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';

/** Builds the production server beside dist/, which it leaves alone, and runs it as real processes. */
export async function buildServer() {
  const file = `.cache/server-${randomUUID()}.js`;
  await promisify(execFile)('npm', ['run', 'build', '--', `--outfile=${file}`]);
  const running = [];

  /** Resolves once it listens, or has exited with no `url`. */
  async function start(settings) {
    const child = spawn(process.execPath, [file], {
      env: {
        ...process.env,
        PORT: '0',
        LISTEN_HOST: '127.0.0.1',
        LOG_LEVEL: 'info',
        DATABASE_TIMEOUT_MS: '30000',
        RATE_LIMIT_PER_MINUTE: '100000000',
        // With no provider on, it never asks for a real one's keys.
        GOOGLE_CLIENT_IDS: '',
        APPLE_CLIENT_IDS: '',
        LINE_CHANNEL_IDS: '',
        ...settings,
      },
    });
    const server = {
      output: '',
      exitCode: once(child, 'close').then(([code]) => code),
      stop(signal = 'SIGKILL') {
        child.kill(signal);
        return server.exitCode;
      },
    };
    running.push(server);

    const listening = new Promise(resolve => {
      const read = chunk => {
        server.output += chunk;
        const port = /"port":(\d+),/.exec(chunk)?.[1];
        if (port) {
          resolve((server.url = `http://127.0.0.1:${port}`));
        }
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
    });
    await Promise.race([listening, server.exitCode]);
    return server;
  }

  return {
    file,
    start,
    stopAll: () => Promise.all(running.splice(0).map(server => server.stop())),
    remove: () => Promise.all([rm(file), rm(`${file}.map`)]),
  };
}

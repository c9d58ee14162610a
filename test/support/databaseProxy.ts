import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import pg from 'pg';

/** A loopback relay to a test database, whose `mode` plays a failing network. */
export async function startDatabaseProxy(databaseUrl) {
  const {host, port, user, password, database} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = new Set();
  const cutAll = () => sockets.forEach(socket => socket.destroy());
  let mode = 'open';

  const relay = createServer({noDelay: true}, client => {
    if (mode === 'cut') {
      return client.resetAndDestroy();
    }
    const postgres = connect({...target, noDelay: true});
    let lost = false;
    for (const [from, to] of [
      [client, postgres],
      [postgres, client],
    ]) {
      sockets.add(from);
      from.on('data', bytes => {
        lost ||= mode === 'silent';
        if (
          mode === 'losing commits' &&
          from === postgres &&
          bytes.includes('COMMIT')
        ) {
          client.destroy();
        } else if (!lost) {
          to.write(bytes);
        }
      });
      from.on('error', () => {});
      from.on('close', () => {
        sockets.delete(from);
        // PostgreSQL never hears that a lost connection has closed, and so keeps its locks.
        if (!lost) {
          to.destroy();
        }
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const login = new URLSearchParams({user, password: password ?? ''});

  return {
    url: `postgresql://127.0.0.1:${relay.address().port}/${database}?${login}`,
    /** open, cut, silent, or 'losing commits': each commit is made, but its answer never arrives. */
    setMode(next) {
      mode = next;
      if (mode === 'cut') {
        cutAll();
      }
    },
    close() {
      cutAll();
      return once(relay.close(), 'close');
    },
  };
}

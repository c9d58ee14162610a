import {faultOf, isDatabaseAway, type Fault} from '../database/isDatabaseAway';
import {PlainError} from '../PlainError';
import {DATABASE_URL_FORM} from '../settings';

const GIVE_PASSWORD =
  'Set DATABASE_URL to postgresql://user:password@host/zhenhao, or set PGPASSWORD.';

/** Goes by code and routine, since PostgreSQL words its messages in the server's language. */
function explainRefusal({code, routine, message = ''}: Fault): string | null {
  const name = /"(.+?)"/.exec(message)?.[1] ?? 'NAME';
  switch (code) {
    case '28000':
      return routine === 'InitializeSessionUserId'
        ? `PostgreSQL has no role "${name}" that can log in. Create it with \`sudo -u postgres createuser --createdb ${name}\`, or name another user in DATABASE_URL.`
        : `PostgreSQL refused the login: ${message}. Give a user and password in DATABASE_URL, or allow this login in pg_hba.conf.`;
    case '28P01':
      return `PostgreSQL refused the password for "${name}", or has no such role. ${GIVE_PASSWORD}`;
    case '3D000':
      return `PostgreSQL has no database "${name}". Create it with \`createdb -T template0 -E UTF8 ${name}\`, or correct DATABASE_URL.`;
    case '42501':
      return routine === 'createdb'
        ? 'This PostgreSQL role may not create databases. Have a superuser run `ALTER ROLE name CREATEDB`, or name another user in DATABASE_URL.'
        : `PostgreSQL refused: ${message}. Name the database's owner in DATABASE_URL, or grant this role the right.`;
    case '42P01':
      return 'The database has not been migrated. Run `npm run migrate` first.';
    default:
      return null;
  }
}

function explainNoConnection(fault: Fault): string | null {
  const {code = '', syscall, address, port, path, message = ''} = fault;
  if (code === 'ERR_INVALID_URL' || fault instanceof URIError) {
    return `DATABASE_URL ${DATABASE_URL_FORM}.`;
  }
  if (syscall === 'getaddrinfo') {
    return "PostgreSQL's host was not found. Check the host name in DATABASE_URL or PGHOST.";
  }
  if (syscall === 'connect') {
    const place = [address, port].filter(Boolean).join(' port ');
    return `No PostgreSQL server answers at ${place}. Start it, or set DATABASE_URL to one that is running.`;
  }
  if (syscall === 'open') {
    return `Cannot open ${path} (${code}). Check the path, and this user's rights to it.`;
  }
  if (/client password must be/.test(message)) {
    return `PostgreSQL needs a password. ${GIVE_PASSWORD}`;
  }
  if (/does not support SSL/.test(message) || /CERT|_VERIFY_/.test(code)) {
    return `No secure connection to PostgreSQL could be made: ${message}. Check sslmode and sslrootcert in DATABASE_URL.`;
  }
  return null;
}

/** The cause and its fix in plain words, or null for a fault that we did not foresee. */
export function explainFailure(error: unknown): string | null {
  if (error instanceof PlainError) {
    return error.message;
  }
  const fault = faultOf(error);
  return (
    (fault.severity ? explainRefusal(fault) : explainNoConnection(fault)) ??
    (isDatabaseAway(error)
      ? `PostgreSQL is not answering (${fault.message}). Check that it is running where DATABASE_URL says, and try again.`
      : null)
  );
}

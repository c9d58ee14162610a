/** Lost connections, refused logins, a missing database, exhausted resources, shutdowns, time-outs, deadlocks and a standby. */
const AWAY_STATES = /^(08(?!P01)|28|3D|53|57|58|40|55000|55P03|25P03|25006)/;

const CONNECTING_CALLS = ['getaddrinfo', 'connect'];
const LOST_SOCKET = /^(ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH)$/;

/** `pg` gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout expired|timeout exceeded when trying to connect|Query read timeout|Client (has encountered a connection error|was closed) and is not queryable)/;

/** The fields that errors from PostgreSQL and from sockets may carry. */
export interface Fault {
  code?: string;
  message?: string;
  severity?: string;
  routine?: string;
  constraint?: string;
  syscall?: string;
  address?: string;
  port?: number;
  path?: string;
  errors?: Fault[];
}

/** A host with several addresses fails with one error for each. */
export function faultOf(error: unknown): Fault {
  const fault: Fault = Object(error);
  return fault.errors?.[0] ?? fault;
}

/** True when the fault lies in reaching PostgreSQL and not in the query, so that a retry can succeed. */
export function isDatabaseAway(error: unknown): boolean {
  const {code = '', message = '', severity, syscall = ''} = faultOf(error);
  if (severity) {
    return AWAY_STATES.test(code);
  }
  return (
    CONNECTING_CALLS.includes(syscall) ||
    LOST_SOCKET.test(code) ||
    DRIVER_MESSAGES.test(message)
  );
}

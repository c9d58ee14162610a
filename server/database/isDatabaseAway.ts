/** Lost connections, refused logins, a missing database, exhausted resources, shutdowns, time-outs, deadlocks and a standby. */
const AWAY_STATES = /^(08|28|3D|53|57|58|40|55P03|25P03|25006)/;

const SOCKET_CALLS = ['connect', 'getaddrinfo', 'read', 'write'];

/** `pg` gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout expired|timeout exceeded when trying to connect|Query read timeout|Client (has encountered a connection error|was closed) and is not queryable)/;

export interface Fault {
  code?: string;
  message?: string;
  severity?: string;
  syscall?: string;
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
  return severity
    ? AWAY_STATES.test(code)
    : SOCKET_CALLS.includes(syscall) || DRIVER_MESSAGES.test(message);
}

/** A fault that the operator can mend: its message names the cause and the fix, and is printed alone. */
export class PlainError extends Error {}

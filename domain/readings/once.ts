/** Puts off building a table until it is needed, which keeps it out of the app's start. */
export function once<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

/** For `catch`: turns a native module's cancellation codes into null, and throws the rest. */
export const nullIfCancelled =
  (...codes: string[]) =>
  (error: Error & {code: string}) => {
    // Apple's Android module puts its code in the message.
    if (!codes.includes(error.code) && !codes.includes(error.message)) {
      throw error;
    }
    return null;
  };

/** Wraps `operation` so that a call made while another is pending resolves to `skippedResult`. */
export function skipConcurrentCalls<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
  skippedResult: Result,
): (...args: Arguments) => Promise<Result> {
  let isPending = false;
  return async (...args) => {
    if (isPending) return skippedResult;
    isPending = true;
    try {
      return await operation(...args);
    } finally {
      isPending = false;
    }
  };
}

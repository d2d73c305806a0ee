/** For best-effort device calls, whose failure must not interrupt a game. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

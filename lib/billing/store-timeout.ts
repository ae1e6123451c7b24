const STORE_TIMEOUT_MS = 15_000;

/** Rejects when `storeCall` has not settled in time. Not for `purchase`, which waits for the learner. */
export function withStoreTimeout<Result>(storeCall: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not respond within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    storeCall.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const STORE_TIMEOUT_MS = 15_000;

export class StoreTimeoutError extends Error {
  constructor() {
    super(`The store did not respond within ${STORE_TIMEOUT_MS} ms`);
    this.name = 'StoreTimeoutError';
  }
}

/** Rejects with `StoreTimeoutError` if `call` is late. A store call cannot be aborted, so it continues. */
export function addStoreTimeout<Value>(call: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreTimeoutError()), STORE_TIMEOUT_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** `restore()` rejects with this error when the user dismisses the store's sign-in prompt. */
export class RestoreCancelledError extends Error {
  constructor() {
    super('The store sign-in was cancelled');
    this.name = 'RestoreCancelledError';
  }
}

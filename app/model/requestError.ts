export type RequestFailure =
  | { kind: 'network' }
  | { kind: 'timeout' }
  | { kind: 'rateLimited' }
  | { kind: 'httpStatus'; status: number }
  | { kind: 'malformedBody' };

/** `message` names the host and never the URL, because a URL can hold a postcode. */
export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure, message: string) {
    super(message);
    this.name = 'RequestError';
    this.failure = failure;
  }
}

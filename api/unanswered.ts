/** No answer came from our server. What was sent may or may not have been committed. */
export class Unanswered extends Error {
  /** Firebase's error code, or `timeout`. */
  readonly code: string;

  constructor(code: string) {
    super(`No answer from the server (${code})`);
    this.name = 'Unanswered';
    this.code = code;
  }
}

export function within<Result>(timeoutMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Unanswered('timeout')), timeoutMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

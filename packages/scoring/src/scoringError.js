/** An expected failure. `code` is 'no-signal', 'no-match', 'invalid-audio' or 'too-long'. */
export class ScoringError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ScoringError';
    this.code = code;
  }
}

/** Returns `timeZone`, or UTC when this runtime does not know it: the name comes from a phone, which may be newer. */
export function resolveTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

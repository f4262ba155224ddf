/** How long a load or a call shows a spinner before it offers Retry. */
export const SLOW_CALL_TIMEOUT_MS = 15_000;

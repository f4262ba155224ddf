// backend/firestore.rules repeats the limits on fields that a client writes; tests/rules checks that they agree.
export const MIN_TEMPO_PCT = 40;
export const MAX_TEMPO_PCT = 120;
export const MAX_RECORDING_SEC = 600;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_MESSAGE_LENGTH = 4000;
export const DEFAULT_WEEKLY_GOAL_DAYS = 5;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = { pdf: 20 * BYTES_PER_MEGABYTE, audio: 50 * BYTES_PER_MEGABYTE };

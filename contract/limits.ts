export const MEGABYTE = 1024 * 1024;
export const MAX_JSON_BYTES = 64 * 1024;
/** Photos and documents. */
export const MAX_FILE_BYTES = 15 * MEGABYTE;

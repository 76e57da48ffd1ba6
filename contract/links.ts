/** Every screen's URL starts with this segment, which keeps screens apart from API routes on the same origin. */
export const APP_PATH_PREFIX = 'app';

/** `path` is a screen path such as `/bookings/<id>`. */
export const buildAppUrl = (origin: string, path: string): string => `${origin}/${APP_PATH_PREFIX}${path}`;

export const APP_SCHEME = 'repside';

/** Where the card processor's pages send a phone's browser when they finish. */
export const PROCESSOR_RETURN_URL = `${APP_SCHEME}://processor-return`;

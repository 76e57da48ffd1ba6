export const MAX_INPUT_PIXELS = 60_000_000;
/** The longer side of a rendered page: about 220 dpi on a letter page. */
export const MAX_PAGE_SIDE = 2400;

/** A browser keeps no copies of picked or downloaded files for the app. */
export function clearCachedFiles(): void {}

/** The API server also serves the web app. */
export const getApiUrl = (): string => window.location.origin;

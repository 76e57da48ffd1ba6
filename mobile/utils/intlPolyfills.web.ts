// Browsers implement all of Intl.
export {};

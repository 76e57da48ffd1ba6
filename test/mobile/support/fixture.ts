// Written by runJest.ts.
export const {apiUrl, accounts, styleSheet} = require('../../../.data/mobileFixture.json');

/** The browser storage of a device on which `account` is signed in, or of a signed-out one if it is null. */
export function buildStorageState(origin, account) {
  const localStorage = account ? [{name: 'repside.credentials', value: JSON.stringify({token: account.token, storageId: account.id})}] : [];
  return {cookies: [], origins: [{origin, localStorage}]};
}

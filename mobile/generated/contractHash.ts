export const CONTRACT_HASH = '233d5fdd9051f57a80a4acc3bc7e9620c37b6e9a';

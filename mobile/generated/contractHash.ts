export const CONTRACT_HASH = '5de96473e2b27bea9bb5485e19bb4a18c9fa76ef';

import {createHmac, hash, randomBytes, timingSafeEqual} from 'node:crypto';
import {type ServerContext} from '#server/ServerContext';

export const generateToken = (): string => randomBytes(32).toString('base64url');

/** For values from `generateToken`, whose entropy makes an unkeyed hash sufficient. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Compares in constant time. Hashing gives both sides the equal length that `timingSafeEqual` requires. */
export const isSameSecret = (actual: string, expected: string): boolean =>
  timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));

/** A keyed hash of `value`. `purpose` keeps signatures from being valid across features. */
export const signValue = ({settings}: ServerContext, purpose: string, value: string): string =>
  createHmac('sha256', settings.SECRET_KEY).update(`${purpose}:${value}`).digest('base64url');

import {createCipheriv, createDecipheriv, hkdfSync, randomBytes} from 'node:crypto';
import {type DocumentRow} from '#server/db/schema/verification';
import {type ExtractedFields} from '#server/rules/documents/judgeDocument';
import {type ServerContext} from '#server/ServerContext';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const deriveKey = ({settings}: ServerContext, documentId: string): Buffer =>
  Buffer.from(hkdfSync('sha256', settings.SECRET_KEY, documentId, 'verification-document', KEY_BYTES));

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
function encryptContent(context: ServerContext, documentId: string, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(context, documentId), nonce);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

function decryptContent(context: ServerContext, documentId: string, encrypted: Buffer): Buffer {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(context, documentId), encrypted.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}

const buildDirectoryKey = (documentId: string): string => `documents/${documentId}`;
const buildPageKey = (documentId: string, pageNumber: number): string => `${buildDirectoryKey(documentId)}/${pageNumber}.bin`;

export async function writePages(context: ServerContext, documentId: string, pages: Buffer[]): Promise<void> {
  await Promise.all(pages.map((page, index) => context.media.writeFile(buildPageKey(documentId, index + 1), encryptContent(context, documentId, page))));
}

/** Returns a JPEG. `pageNumber` starts at 1. */
export const readPage = async (context: ServerContext, documentId: string, pageNumber: number): Promise<Buffer> =>
  decryptContent(context, documentId, await context.media.readFile(buildPageKey(documentId, pageNumber)));

export const removePages = ({media}: ServerContext, documentId: string): Promise<void> => media.removePath(buildDirectoryKey(documentId));

export const encryptFields = (context: ServerContext, documentId: string, fields: ExtractedFields): string =>
  encryptContent(context, documentId, Buffer.from(JSON.stringify(fields))).toString('base64');

export const decryptFields = (context: ServerContext, {id, extracted}: DocumentRow): ExtractedFields | null =>
  (extracted ? JSON.parse(decryptContent(context, id, Buffer.from(extracted, 'base64')).toString()) : null);

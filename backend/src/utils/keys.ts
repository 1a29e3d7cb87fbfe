// Keys derived from the installation's one secret, and the few things done with them.
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Keys {
  sessionKey: KeyObject;
  /** A keyed hash, which can't be reversed by trying every phone number or code. */
  hash(value: string | Uint8Array): string;
  seal(plain: Uint8Array): Uint8Array<ArrayBuffer>;
  unseal(sealed: Uint8Array): Buffer;
}

/** 256 unguessable bits that are safe in a URL. */
export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function deriveKeys(secret: string): Keys {
  const derive = (purpose: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
  const hashKey = derive('hash');
  const sealKey = derive('seal');
  return {
    sessionKey: derive('session'),
    hash: (value) => createHmac('sha256', hashKey).update(value).digest('base64url'),
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    unseal(sealed) {
      const decipher = createDecipheriv(CIPHER, sealKey, sealed.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    },
  };
}

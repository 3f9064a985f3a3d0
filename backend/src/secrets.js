import { createHash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashValues(...values) {
  return createHash('sha256').update(JSON.stringify(values)).digest();
}

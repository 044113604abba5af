import { hash, verify } from '@node-rs/argon2';
import { randomBytes, randomInt } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

// Without look-alikes, since the password is read off one screen and typed into another.
const PASSWORD_LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

export function newPassword(): string {
  const letter = () => PASSWORD_LETTERS[randomInt(PASSWORD_LETTERS.length)];
  const group = () => Array.from({ length: 4 }, letter).join('');
  return Array.from({ length: 4 }, group).join('-');
}

// A Japanese keyboard may type the same password in full-width letters.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(password: string, passwordHash?: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

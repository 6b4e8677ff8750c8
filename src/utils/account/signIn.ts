export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const WHOLE_CODE_PATTERN = /\b\d{3}\W?\d{3}\b/;

/** An address copied from a page or from Contacts can hold invisible characters (category Cf). */
export function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Catches typing mistakes before a request is sent. The server applies the full rules. */
export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(normalizeEmail(text));
}

/** Returns the digits of the input's `text`. A whole code pasted after `previousCode` replaces it. */
export function parseSignInCode(text: string, previousCode: string): string {
  const pastedCode = WHOLE_CODE_PATTERN.exec(text.slice(previousCode.length))?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Catches typing mistakes before a request is sent. The server applies the full rules. */
export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text.trim());
}

/** Returns the digits of the input's `text`. A whole code pasted after `previousCode` replaces it. */
export function parseSignInCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isWholeCodeAppended = digits.length === previousCode.length + SIGN_IN_CODE_LENGTH;
  return isWholeCodeAppended
    ? digits.slice(previousCode.length)
    : digits.slice(0, SIGN_IN_CODE_LENGTH);
}

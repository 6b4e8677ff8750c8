/** Adds a zero-width space, so that a long `email` wraps before the at sign and not inside a word. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200B@');
}

import { z } from 'zod';

const emailSchema = z.email();

/** Returns the address in text, as typed or pasted from a link or a contact: "Ops <ops@example.com>". */
export function normalizeEmail(text: string): string {
  const bracketedAddress = /^[^<@]*<([^>]*)>\s*$/.exec(text)?.[1];
  return (bracketedAddress ?? text).trim().replace(/^mailto:/i, '');
}

/** Returns undefined when text is one address, or is empty, which means no recipient. */
export function getEmailError(text: string): string | undefined {
  const email = normalizeEmail(text);
  if (email === '' || emailSchema.safeParse(email).success) {
    return undefined;
  }
  return /@.*[\s,;].*@/.test(email)
    ? 'Enter one address. You can add more in the email.'
    : 'Enter an address like ops@example.com';
}

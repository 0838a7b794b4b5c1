import { z } from 'zod';
import { email } from '#core/account.js';

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must look like https://example.org/page',
});

const mailAddress = z
  .string()
  .transform((text) => text.replace(/^mailto:/i, ''))
  .pipe(email)
  .transform((address) => `mailto:${address}`);

export const settings = z.object({
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  CONTACT_URL: z
    .string()
    .transform((text) => mailAddress.safeParse(text).data ?? webAddress.safeParse(text).data)
    .pipe(z.string('must be an e-mail address, or look like https://example.org/contact'))
    .optional(),
});

const link = z.string().nullable();
export const operatorLinks = z.object({ terms: link, privacy: link, contact: link });

/** @param {z.output<typeof settings>} given */
export function linksFrom({ TERMS_URL, PRIVACY_URL, CONTACT_URL }) {
  return { terms: TERMS_URL ?? null, privacy: PRIVACY_URL ?? null, contact: CONTACT_URL ?? null };
}

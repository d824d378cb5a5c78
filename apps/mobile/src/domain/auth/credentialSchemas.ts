import { z } from 'zod';

import { normalizeCharacterForms, normalizeLine } from '@/domain/text/normalizeText';

const MIN_PASSWORD_LENGTH = 8;

/** The limit of bcrypt, with which the server hashes passwords. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

/** Catches typing mistakes. zod's default pattern refuses addresses that the server accepts. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

type CredentialMessages = Record<
  | 'emailRequired'
  | 'emailInvalid'
  | 'passwordRequired'
  | 'passwordTooShort'
  | 'passwordTooLong'
  | 'codeInvalid',
  string
>;

export type CredentialSchemas = Record<'email' | 'password' | 'newPassword' | 'code', z.ZodString>;

/** Passwords are never trimmed: a space is a valid character in them. */
export function createCredentialSchemas(messages: CredentialMessages): CredentialSchemas {
  return {
    email: z
      .string()
      .overwrite(normalizeLine)
      .min(1, messages.emailRequired)
      .max(MAX_EMAIL_LENGTH, { error: messages.emailInvalid, abort: true })
      .regex(EMAIL_PATTERN, messages.emailInvalid),
    password: z.string().min(1, messages.passwordRequired),
    newPassword: z
      .string()
      .min(MIN_PASSWORD_LENGTH, messages.passwordTooShort)
      .refine(
        text => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
        messages.passwordTooLong,
      ),
    code: z
      .string()
      .overwrite(text => normalizeCharacterForms(normalizeLine(text)).replace(/[ -]/g, ''))
      .regex(/^\d{6}$/, messages.codeInvalid),
  };
}

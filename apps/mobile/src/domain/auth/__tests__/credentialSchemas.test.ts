import type { ZodString } from 'zod';

import { createCredentialSchemas } from '../credentialSchemas';

const schemas = createCredentialSchemas({
  emailRequired: 'emailRequired',
  emailInvalid: 'emailInvalid',
  passwordRequired: 'passwordRequired',
  passwordTooShort: 'passwordTooShort',
  passwordTooLong: 'passwordTooLong',
  codeInvalid: 'codeInvalid',
});

function getErrorMessage(schema: ZodString, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message;
}

describe('email', () => {
  it('is trimmed', () => {
    expect(schemas.email.parse('\u00a0coach@example.com \n')).toBe('coach@example.com');
  });

  it('loses the direction marks that are copied with a contact', () => {
    expect(schemas.email.parse('\u202acoach@example.com\u202c')).toBe('coach@example.com');
  });

  it.each(["o'neill+u18@club.example.org", 'zoë@münchen.example'])('accepts %s', email => {
    expect(schemas.email.parse(email)).toBe(email);
  });

  it('is required', () => {
    expect(getErrorMessage(schemas.email, '  ')).toBe('emailRequired');
  });

  it.each(['coach', 'coach@example', 'coach@example,com', 'co ach@example.com', 'a@b@example.com'])(
    'refuses %s',
    email => {
      expect(getErrorMessage(schemas.email, email)).toBe('emailInvalid');
    },
  );

  it('refuses 255 characters', () => {
    expect(getErrorMessage(schemas.email, '@example.com'.padStart(255, 'a'))).toBe('emailInvalid');
  });
});

describe('new password', () => {
  it('keeps its spaces', () => {
    expect(schemas.newPassword.parse(' spaces ')).toBe(' spaces ');
  });

  it.each([
    [7, 'a', 'passwordTooShort'],
    [8, 'a', undefined],
    [72, 'a', undefined],
    [73, 'a', 'passwordTooLong'],
    [7, '🏐', 'passwordTooShort'],
    [37, 'é', 'passwordTooLong'],
  ])('of %i × %s has the error %s', (count, character, expectedMessage) => {
    expect(getErrorMessage(schemas.newPassword, character.repeat(count))).toBe(expectedMessage);
  });
});

describe('reset code', () => {
  it.each(['048151', ' 048 151\n', '048-151', '048151\u200b', '０４８１５１', '٠٤٨١٥١'])(
    'reads %j',
    text => {
      expect(schemas.code.parse(text)).toBe('048151');
    },
  );

  it.each(['', '48151', '4815162', '48151a'])('refuses %j', text => {
    expect(getErrorMessage(schemas.code, text)).toBe('codeInvalid');
  });
});

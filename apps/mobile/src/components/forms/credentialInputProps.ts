/** Keyboards and password manager hints. React Native derives iOS's hint from `autoComplete`. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  // iOS saves and fills a password only together with a field of this type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: 'minlength: 8; maxlength: 72;',
} as const;

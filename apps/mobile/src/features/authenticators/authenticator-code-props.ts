/** For a FormTextField. It keeps the full keyboard, because recovery codes have letters. */
export const AUTHENTICATOR_CODE_PROPS = {
  name: 'authenticatorCode',
  label: 'Authenticator code',
  hint: 'If you don’t have the app, enter one of your recovery codes.',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

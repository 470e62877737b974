import { Refusal } from '@core/refusal';

// The emulator tells a wrong password from an unknown address, and production does not.
const BY_CODE = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyTries',
  'auth/network-request-failed': 'noNetwork',
  'functions/internal': 'noNetwork',
  timeout: 'noNetwork',
} as const;

export function signInProblem(error: unknown) {
  if (error instanceof Refusal)
    return error.reason === 'accountDisabled' ? error.reason : 'noUserRecord';
  return BY_CODE[(error as { code: keyof typeof BY_CODE }).code] ?? 'other';
}

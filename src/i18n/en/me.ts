export const me = {
  signIn: {
    tagline: 'From nest to part, at the cutting table.',
    email: 'Company email',
    password: 'Password',
    show: 'Show what I typed',
    hide: 'Hide what I typed',
    submit: 'Sign in',
    problems: {
      wrongCredentials: 'Wrong credentials. Check the email and the password.',
      accountDisabled: 'Account disabled. Ask your supervisor.',
      noNetwork: 'No network. Signing in needs a connection.',
      tooManyTries: 'Too many tries. Wait a few minutes.',
      noUserRecord: 'This account is not set up for the app. Ask your supervisor.',
      expired: 'This phone has been offline for 7 days. Sign in again: your unsent work is kept.',
      tokenLost: 'Sign in again to sync. Your unsent work is kept.',
      other: 'Signing in failed. Try again, and tell the office if it goes on.',
    },
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out now?',
    unsent_one:
      '{{count}} entry has not been sent. It will wait on this phone until you sign in here again.',
    unsent_other:
      '{{count}} entries have not been sent. They will wait on this phone until you sign in here again.',
    offline: 'Signing in again needs a network.',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  profile: {
    employeeNo: 'Employee number',
    roles: 'Role',
    workplace: 'Works at',
    account: 'Account',
  },
  phone: {
    title: 'Phone number',
    none: 'Not given',
    invalid: 'Use up to 30 digits, with spaces and + ( ) - if you like.',
    seenBy: 'Who can see it',
    supervisors: 'Supervisors only',
    colleagues: 'All colleagues',
  },
  settings: {
    workshop: 'Default workshop',
    machine: 'Default machine',
    noMachine: 'None',
    language: 'Language',
    cacheLimit: 'Drawing cache limit',
    cacheUse: '{{size}} in use. The drawings opened longest ago go first.',
    scanSound: 'Scan sound',
  },
};

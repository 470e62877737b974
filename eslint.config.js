const reactNative = require('@react-native/eslint-config/flat');

const ours = ['src', 'api', 'functions', 'gateway', 'office', 'dev', 'test', 'bench'];
const node = { regex: '^node:', message: 'This code runs on the phone, which has no Node.' };
const admin = { regex: '^firebase-admin', message: 'The Admin SDK belongs in functions/store.' };
const heavyIndexes = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  message: 'Import the one icon or function: the index adds megabytes of bytecode.',
  allowTypeImports: true,
};

/** Lets a folder import itself, `core` and the folders named, by alias or by relative path. */
function boundary(folder, mayImport, ...patterns) {
  const own = folder.split('/')[0];
  const closed = ours.filter(name => name !== own && !mayImport.includes(name));
  const aliases = closed.map(name => (name === 'src' ? '' : name));
  const others = {
    regex: `^(@(${aliases.join('|')})/|(\\.\\.?/)+(${closed.join('|')})/)`,
    message: `${own} may import only ${['core', ...mayImport].join(', ')}.`,
  };
  return {
    files: [folder.includes('.') ? folder : `${folder}/**/*.{js,ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns: [others, ...patterns] }] },
  };
}

module.exports = [
  { ignores: ['.dev', 'android', 'ios', 'functions/lib', 'test-results'] },
  ...reactNative,
  {
    rules: {
      curly: 'off',
      'no-bitwise': 'off',
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['src/**/*.tsx'], rules: { 'react-native/no-color-literals': 'error' } },
  boundary('core', [], node, { regex: '^(react|@?firebase)', message: 'core is pure TypeScript.' }),
  boundary('api', [], node, admin),
  boundary('src', ['api'], node, admin, heavyIndexes),
  boundary('index.js', ['src', 'api']),
  boundary('functions', [], admin),
  boundary('functions/store', []),
  boundary('gateway', ['api'], admin),
  boundary('office', ['functions'], admin),
];

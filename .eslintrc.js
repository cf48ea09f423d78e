const FEATURES = [
  'translate',
  'speech',
  'scan',
  'cards',
  'tutor',
  'reading',
  'phrasebook',
  'backup',
  'settings',
  'text',
];

/** Imports run down this list and never up it. */
const LAYERS = [
  ['src/navigation/**'],
  ['src/screens/**'],
  ['src/components/!(ui)/**'],
  ['src/hooks/**'],
  ['src/components/ui/**'],
  ['src/store/**'],
  ['src/services/**'],
  FEATURES.map(feature => `src/${feature}/**`),
  ['src/theme/**', 'src/constants/**', 'src/types/**'],
  ['contract/**'],
];
const SERVER_LAYERS = [
  ['server/src/routes/**'],
  ['server/src/jobs/**'],
  ['server/src/engines/**'],
  ['server/src/models/**', 'server/src/text/**'],
  ['contract/**'],
];

const oneWay = layers =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports run one way: see docs/architecture.md.',
  }));

const ZONES = [
  ...oneWay(LAYERS),
  ...oneWay(SERVER_LAYERS),
  {
    target: ['src', 'server', 'contract', 'App.tsx', 'index.js'],
    from: ['dev', 'test', 'bench'],
    message: 'The release must work with dev/, test/ and bench/ deleted.',
  },
  {
    target: ['src', 'App.tsx', 'index.js'],
    from: 'server',
    message: 'The app and the server meet only in contract/.',
  },
  {
    target: 'server',
    from: 'src',
    message: 'The app and the server meet only in contract/.',
  },
  {
    target: [
      'App.tsx',
      '{dev,bench}/**',
      'src/!(services)/**',
      'src/services/*',
      'src/services/!(device)/**',
    ],
    from: 'src/services/device',
    message: 'Only index.js builds the device services.',
  },
];

const NATIVE_ONLY = [
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-voice/*',
  'react-native-audio-api',
  'react-native-file-access',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-tts',
  'react-native-vision-camera',
];

// Tests run on Node, which has all of these, so only lint can catch them.
const message = 'Hermes lacks this.';
const HERMES_BANS = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'crypto', 'Iterator', 'Buffer'].map(
      name => ({ name, message }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'throwIfAborted', message },
    { object: 'AbortSignal', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'RegExp', property: 'escape', message },
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Literal[regex.flags=/v/]',
      'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/]',
      'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
    ].map(selector => ({ selector, message })),
  ],
};

const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import icons one by one.',
  allowTypeImports: true,
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'dist/', '!.*.js'],
  settings: {
    'import/resolver': { typescript: true },
    'import/extensions': ['.js', '.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: ZONES },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'contract/**/*.ts'],
      rules: {
        ...HERMES_BANS,
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [ICON_BARREL],
            patterns: [
              {
                group: NATIVE_ONLY,
                message: 'Only src/services/device/ may import this.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/services/device/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [ICON_BARREL] },
        ],
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['.*.js', '*.config.js'], env: { node: true } },
    // Model files, audio and images are binary formats.
    {
      files: ['{server,test,bench,dev}/**/*.ts'],
      rules: { 'no-bitwise': 'off' },
    },
  ],
};

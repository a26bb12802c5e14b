import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescript } from 'typescript-eslint';

const BASE = ['time', 'journey'];
const LOGIC = [...BASE, 'sensors', 'logbook', 'places', 'diagnostics', 'exchange', 'recording'];

/** What each part of src/ may import, besides itself. */
const MAY_IMPORT = {
  time: [],
  journey: [],
  sensors: BASE,
  logbook: BASE,
  places: BASE,
  diagnostics: BASE,
  exchange: [...BASE, 'logbook'],
  recording: [...BASE, 'sensors', 'logbook'],
  'app.ts': LOGIC,
  screens: [...LOGIC, 'app.ts'],
  phone: [...LOGIC, 'app.ts', 'screens/map/map-view.ts'],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([part, others]) => ({
    target: `src/${part}`,
    from: 'src',
    except: [part, ...others],
  })),
  { target: ['src', 'index.ts'], from: ['test', 'dev', 'bench'] },
];

/** Of the globals of Node and browsers, those that Hermes has, or React Native or Expo adds. */
const ON_THE_PHONE = [
  'atob',
  'btoa',
  'TextDecoder',
  'TextEncoder',
  'performance',
  'setTimeout',
  'clearTimeout',
  'process',
];
const missingGlobals = Object.keys({
  ...globals.node,
  ...globals.browser,
  Atomics: 0,
  FinalizationRegistry: 0,
  Iterator: 0,
  SharedArrayBuffer: 0,
})
  .filter((name) => !ON_THE_PHONE.includes(name))
  .map((name) => ({ name, message: 'It is not known to exist on Hermes.' }));

const missingProperties = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  ...['fromAsync', 'groupBy', 'toSorted', 'withResolvers', 'fromBase64', 'toBase64'].map(
    (property) => ({ property }),
  ),
].map((entry) => ({ ...entry, message: 'It is not known to exist on Hermes.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'android/', 'ios/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, without parsing every library.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', '{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    extends: [typescript.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Its own packages are installed only when it runs. TypeScript checks its imports.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals],
      'no-restricted-properties': ['error', ...missingProperties],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/{screens,phone}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@[^/]+/)?(react|expo)|^@(react|expo)',
              message: 'Only screens and phone may.',
            },
          ],
        },
      ],
    },
  },
);

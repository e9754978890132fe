const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory imports only from later layers, and not from another directory of its own layer. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['sync'],
  ['ui'],
  ['store'],
  ['widgets'],
  ['services', 'i18n', 'content'],
  ['theme', 'domain'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((target) =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((source) => source !== target)
      .map((source) => ({
        target: `src/${target}`,
        from: `src/${source}`,
        // routes.ts holds only types.
        except: target === 'screens' && source === 'navigation' ? ['./routes.ts'] : [],
        message: `src/${target} must not import src/${source}; see docs/architecture.md.`,
      })),
  ),
);

const screenZones = readdirSync(`${__dirname}/src/screens`).map((screenName) => ({
  target: `src/screens/${screenName}`,
  from: 'src/screens',
  except: [`./${screenName}`],
  message: 'A screen must not import another screen; move shared code to src/ui.',
}));

const toolingZone = {
  target: ['src', 'index.tsx'],
  from: ['dev', 'test', 'scripts'],
  message: 'App code must not import dev tooling.',
};

const BANNED_PACKAGES = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel adds 2 MB; import lucide-react-native/icons/<name>.',
  },
  { name: 'tyme4ts', message: 'The app ships generated tables, not tyme4ts.' },
  { name: 'lunar-typescript', message: 'lunar-typescript is only for the benchmark.' },
];

const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Button'],
  message: 'Use the component in src/ui, which applies the theme and the text scale.',
};

const TEST_FILES = ['**/*.test.*', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['.expo', 'android', 'dist', 'ios', 'test-output', '**/*.generated.*']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**/*.js', 'test/support/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...screenZones, toolingZone] },
      ],
      'no-restricted-imports': ['error', { paths: [...BANNED_PACKAGES, RAW_COMPONENTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time through the clock service.',
        },
      ],
    },
  },
  {
    files: ['src/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BANNED_PACKAGES }] },
  },
  { files: ['src/services/clock.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['test/fakes/**'],
    rules: { 'no-restricted-globals': ['error', 'jest', 'expect'] },
  },
]);

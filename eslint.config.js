import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const SOURCE_FILES = ['{apps,packages}/*/{src,dev}/**/*.{ts,tsx}'];
const HERMES_FILES = ['packages/*/src/**/*.ts', 'apps/mobile/{src,dev}/**/*.{ts,tsx}'];

const HERMES_RESTRICTIONS = [
  "MemberExpression[property.name='toSorted']",
  "MemberExpression[property.name='formatToParts']",
  "MemberExpression[object.name='Array'][property.name='fromAsync']",
  'MemberExpression[object.name=/^(Temporal|crypto)$/]',
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|Locale|PluralRules)$/]",
  "Property[key.name='signDisplay']",
  "Property[key.name='notation'][value.value='compact']",
].map((selector) => ({ selector, message: 'Hermes lacks this API on at least one platform.' }));

const ARIA_RESTRICTIONS = [
  {
    selector: "JSXAttribute[name.name='aria-live']",
    message: 'iOS has no live regions: use useAnnouncement.',
  },
  {
    selector:
      "JSXOpeningElement[name.name=/^(ScrollView|Switch)$/] > JSXAttribute[name.name='aria-label']",
    message: 'This component ignores aria-label on a phone: use accessibilityLabel.',
  },
];

const ASYNC_TRANSACTION_RESTRICTION = {
  selector: "CallExpression[callee.property.name='transaction'] > :function[async=true]",
  message: 'An async SQLite transaction commits at its first await and never rolls back.',
};

const UNAWAITED_PROPERTY_RESTRICTION = {
  selector:
    "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
  message: 'fc.assert returns a promise: a failing property fails its test only when awaited.',
};

const BARREL_IMPORT_RESTRICTIONS = [
  'lucide-react-native',
  '@expo-google-fonts/fraunces',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import one icon or font weight by its subpath: Metro bundles the whole package.',
}));

const RAW_TEXT_RESTRICTION = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use components/Text, which applies the theme.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'apps/mobile/{android,ios,src/i18n/locales}']),
  expoConfig,
  {
    rules: {
      'no-restricted-syntax': ['error', UNAWAITED_PROPERTY_RESTRICTION],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // TypeScript makes these checks, without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['apps/mobile/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Only Metro inlines environment variables.
    ignores: ['apps/mobile/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: HERMES_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTIONS,
        ...ARIA_RESTRICTIONS,
        ASYNC_TRANSACTION_RESTRICTION,
      ],
      'no-restricted-imports': ['error', ...BARREL_IMPORT_RESTRICTIONS, RAW_TEXT_RESTRICTION],
    },
  },
  {
    files: ['apps/mobile/src/components/**'],
    rules: { 'no-restricted-imports': ['error', ...BARREL_IMPORT_RESTRICTIONS] },
  },
);

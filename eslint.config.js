const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { importRules } = require('./scripts/importRules');

const TESTS = ['**/*.test.{ts,tsx}'];

/** Props whose value a person reads or hears. */
const WORDED_PROPS =
  '/^(aria-|accessibility)?(label|valuetext|title|text|message|placeholder|hint|reason|alt)$' +
  '|(label|title|message|description)$/i';

/** Text with no letters, such as "·" or "°", is the same in every language. */
const LETTER = String.raw`/[A-Za-z\u2E80-\u9FFF]/`;

const SHOWN = `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${WORDED_PROPS}])`;
const CHOICE = ':matches(ConditionalExpression, LogicalExpression)';

const NO_WORDS = [
  SHOWN,
  `${SHOWN} > JSXExpressionContainer`,
  `${SHOWN} > JSXExpressionContainer > ${CHOICE}`,
]
  .flatMap((place) => [
    `${place} > :matches(JSXText, Literal[raw=/^['"]/])[value=${LETTER}]`,
    `${place} > TemplateLiteral > TemplateElement[value.raw=${LETTER}]`,
  ])
  .map((selector) => ({ selector, message: 'Words belong in src/i18n: use t().' }));

const COLOUR = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;

const NO_COLOURS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
].map((selector) => ({ selector, message: 'Colours belong in src/theme.' }));

module.exports = defineConfig([
  globalIgnores([
    'dist*/',
    'build/',
    'android/',
    'ios/',
    '.expo/',
    'test-results/',
    'expo-env.d.ts',
  ]),
  expo,
  {
    // TypeScript checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  importRules,
  {
    files: ['{src,tests,bench,scripts}/**'],
    ignores: ['src/app/**'],
    rules: { 'import/no-default-export': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TESTS],
    rules: { 'no-restricted-syntax': ['error', ...NO_COLOURS] },
  },
  {
    files: ['src/{app,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', ...NO_COLOURS, ...NO_WORDS],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/store/newId.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'expo-crypto', message: 'Use newId, which also works on plain HTTP.' },
      ],
    },
  },
  {
    // A mock's factory, and a module loaded afresh after a restart, cannot be imported.
    files: ['tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

// ESLint settings that keep the app's layers apart.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

/** From the top down. A layer imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'lib'].map((name) => `src/${name}`);

/** The only files in lib that may touch a platform. */
const ADAPTERS = [
  'src/lib/transports/**',
  'src/lib/**/*.web.ts',
  'src/lib/storage/{files,exchange}.ts',
];

const root = path.dirname(require.resolve('../package.json'));

/** The hooks that read a store, directly or through another hook. */
function storeHooks() {
  const folder = path.join(root, 'src/hooks');
  const hooks = readdirSync(folder).map((file) => ({
    file: `src/hooks/${file}`,
    name: file.split('.')[0],
    source: readFileSync(path.join(folder, file), 'utf8'),
  }));
  const found = new Set(hooks.filter(({ source }) => source.includes('/store/')));
  for (const { name } of found) {
    hooks.filter(({ source }) => source.includes(`/${name}'`)).forEach((hook) => found.add(hook));
  }
  return [...found].map(({ file }) => file);
}

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run one way: app, components, hooks, store, lib.',
  })),
  {
    target: 'src/lib',
    from: ['src/theme', 'src/i18n'],
    message: 'lib knows nothing of the interface.',
  },
  {
    target: 'src/components/!(shell)/**',
    from: 'src/components/shell/**',
    message: 'The shell is built from the other components, never the reverse.',
  },
  {
    target: 'src/components/ui',
    from: ['src/store', ...storeHooks()],
    message: 'components/ui knows no store: pass what it needs as props.',
  },
];

const ALL_ICONS = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'The whole set adds megabytes: import lucide-react-native/icons/<name>.',
};
const REACT = {
  regex: '^(react|react-dom|react-i18next|zustand)(/|$)',
  message: 'lib imports no React and no store.',
};
const PLATFORM = {
  regex: '^(@?react-native|@?expo|idb-keyval|node:)',
  message: 'Only an adapter file touches a platform.',
};

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

exports.importRules = [
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: root, zones }],
      ...forbid(ALL_ICONS),
    },
  },
  { files: ['src/lib/**/*.ts'], rules: forbid(ALL_ICONS, REACT) },
  {
    files: ['src/lib/**/*.ts'],
    ignores: [...ADAPTERS, '**/*.test.ts'],
    rules: {
      ...forbid(ALL_ICONS, REACT, PLATFORM),
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'indexedDB'],
    },
  },
];

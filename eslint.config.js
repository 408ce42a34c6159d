const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Directories of src/, from the top. A directory imports only from its own and later layers. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['features'],
  ['components', 'data'],
  ['services', 'theme', 'i18n'],
  ['domain'],
  ['vision'],
  ['engine'],
];
/** Directories of src/engine, from the bottom. A directory imports only from earlier ones. */
const ENGINE_DIRECTORIES = [
  'table',
  'physics',
  'rules',
  'notation',
  'skill',
  'search',
  'ranking',
  'calibration',
  'analysis',
];
/** Directories of scripts/ that import each other, from the bottom. */
const SCRIPT_DIRECTORIES = [
  'datasets',
  'fit',
  'evaluate',
  'fit-advice',
  'benchmark',
];
const PURE_DIRECTORIES = ['domain', 'vision', 'engine'];
/** The directories of src/ that the backend may import. */
const BACKEND_DIRECTORIES = [...PURE_DIRECTORIES, 'i18n'];

const DEV_IMPORT = {
  regex: '(^|/)dev/',
  message: 'Only tests and scripts/ may import dev/.',
};
const SCRIPT_IMPORT = {
  regex: '(^|/)(scripts|e2e)/',
  message: 'Only tests and scripts/ may import scripts/ or e2e/.',
};
const DEVICE_IMPORT = {
  regex: '(^|/)device(/|$)',
  message: 'Only the phone entry may import services/device.',
};
const ENGINE_INTERNAL_IMPORT = {
  regex: '(^|/)engine/(search|ranking|analysis)/',
  message: "Import the engine's public module, src/engine/index.ts.",
};
const OTHER_SCREEN_IMPORT = {
  regex: '^(@/screens/|\\.\\./)',
  message: 'A part that several screens use belongs in features or components.',
};
const IMPURE_IMPORT = {
  regex: '^(react|@react|@reduxjs|node:)',
  message: 'This directory is pure: no React, React Native or I/O.',
};

function createDirectoryRestriction(directories, importerName) {
  return {
    regex: `^(@/|(\\.\\./)+(src/)?)(${directories.join('|')})/`,
    message: `${importerName} may not import ${directories.join(', ')}.`,
  };
}

function createImportRule(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const layerRules = LAYERS.flatMap((layer, layerIndex) =>
  layer.map(directory => {
    const upperDirectories = LAYERS.slice(0, layerIndex).flat();
    return createImportRule(
      [`src/${directory}/**`],
      [
        DEV_IMPORT,
        SCRIPT_IMPORT,
        DEVICE_IMPORT,
        ENGINE_INTERNAL_IMPORT,
        ...(directory === 'screens' ? [OTHER_SCREEN_IMPORT] : []),
        ...(layerIndex > 0
          ? [createDirectoryRestriction(upperDirectories, directory)]
          : []),
        ...(PURE_DIRECTORIES.includes(directory) ? [IMPURE_IMPORT] : []),
      ],
    );
  }),
);

const engineRules = ENGINE_DIRECTORIES.map((directory, index) =>
  createImportRule(
    [`src/engine/${directory}/**`],
    [
      {
        regex: '^([^.]|\\.\\.(/\\.\\.|/index|$))',
        message: 'An engine file imports only other engine files.',
      },
      createDirectoryRestriction(ENGINE_DIRECTORIES.slice(index), directory),
    ],
  ),
);

const scriptRules = SCRIPT_DIRECTORIES.map((directory, index) =>
  createImportRule(
    [`scripts/${directory}/**`],
    [
      ENGINE_INTERNAL_IMPORT,
      createDirectoryRestriction(SCRIPT_DIRECTORIES.slice(index), directory),
    ],
  ),
);

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'dist',
      'src/generated',
      'playwright-report',
      'test-results',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Hashes, codecs and pixel loops need bitwise operators.
      'no-bitwise': 'off',
    },
  },
  ...layerRules,
  ...engineRules,
  createImportRule(['index.js'], [DEV_IMPORT]),
  createImportRule(['scripts/**', 'e2e/**'], [ENGINE_INTERNAL_IMPORT]),
  ...scriptRules,
  createImportRule(['dev/**'], [ENGINE_INTERNAL_IMPORT, SCRIPT_IMPORT]),
  createImportRule(
    ['backend/**'],
    [
      DEV_IMPORT,
      SCRIPT_IMPORT,
      ENGINE_INTERNAL_IMPORT,
      createDirectoryRestriction(
        LAYERS.flat().filter(
          directory => !BACKEND_DIRECTORIES.includes(directory),
        ),
        'backend',
      ),
    ],
  ),
];

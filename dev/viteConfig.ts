import path from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
// The libraries keep their browser implementations in .web.* files.
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];
const alias = {'react-native': 'react-native-web'};

/** Reanimated finds the inputs of its hooks in the closures that this Babel plugin records. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export type BuildMode = 'development' | 'production';

export function createViteConfig(mode: BuildMode): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: 'warn',
    define,
    plugins: [workletsPlugin],
    resolve: {
      extensions,
      alias: {...alias, '@': path.join(PROJECT_DIRECTORY, 'src')},
    },
    optimizeDeps: {
      entries: ['index.html', 'browser/*.worker.ts'],
      rolldownOptions: {resolve: {extensions}, transform: {define}},
    },
    worker: {format: 'es'},
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'dist', 'browser', mode),
      emptyOutDir: true,
      minify: mode === 'production',
      reportCompressedSize: false,
      // The libraries' 'use client' directives have no effect without a server renderer.
      rolldownOptions: {
        checks: {moduleLevelDirective: false, bundlerTimings: false},
      },
      // The phone bundle is one file too.
      chunkSizeWarningLimit: Infinity,
    },
  };
}

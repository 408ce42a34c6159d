const {getHermesCompilerPath} = require('./scripts/release/hermesCompiler');

/** @type {import('react-native-worklets/plugin').PluginOptions} */
const workletsOptions = {
  // The image decoders test for globals such as Buffer; capturing an undefined global throws.
  strictGlobal: true,
  // Release builds otherwise evaluate worklets from unoptimized source.
  hermesBytecode: true,
  getHBCBinary: getHermesCompilerPath,
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
    [
      'transform-inline-environment-variables',
      {include: ['CAROMLINE_BACKEND_HOST']},
    ],
    // zod uses `export * as`, which the React Native preset does not lower.
    '@babel/plugin-transform-export-namespace-from',
    ['react-native-worklets/plugin', workletsOptions],
  ],
};

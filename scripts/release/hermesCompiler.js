const COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** React Native's own hermesc, whose bytecode version matches the VM in the app. */
function getHermesCompilerPath() {
  return require.resolve(
    `hermes-compiler/hermesc/${COMPILER_PATHS[process.platform]}`,
    {paths: [require.resolve('react-native')]},
  );
}

module.exports = {getHermesCompilerPath};

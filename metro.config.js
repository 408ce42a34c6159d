const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {z} = require('zod');
const generateWorklets = require('./scripts/worklets/generateWorklets');

const backendHost = process.env.CAROMLINE_BACKEND_HOST ?? '';

// Android matches the host of a link case-sensitively.
if (backendHost && !z.hostname().lowercase().safeParse(backendHost).success) {
  throw new Error(
    `CAROMLINE_BACKEND_HOST must be a lowercase host name without scheme, port or path: ${backendHost}`,
  );
}

// Every bundle loads this file, whether npm, Gradle or Xcode starts Metro.
generateWorklets();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the host, so transformed files are valid for one value only.
  cacheVersion: `backend-host:${backendHost}`,
});

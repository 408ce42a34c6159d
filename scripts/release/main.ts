import assert from 'node:assert/strict';
import {execFileSync, execSync} from 'node:child_process';
import {readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {getHermesCompilerPath} from './hermesCompiler';
import {readLicenseCredits} from './licenseCredits';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'dist/release';
const CREDITS_PATH = 'src/screens/about/licenseCredits.json';

/** The only top-level entries of the project that a release bundle may contain. */
const RELEASE_ROOTS = ['index.js', 'app.json', 'src', 'node_modules'];

/** Uses the options of the Gradle and Xcode builds, which leave minification to hermesc. */
function buildBundle(platform: string): string {
  const platformDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${platformDirectory}/index.bundle`;
  execSync(
    `react-native bundle --platform ${platform} --entry-file index.js --dev false --minify false ` +
      `--reset-cache --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map ` +
      `--assets-dest ${platformDirectory}`,
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  return bundlePath;
}

/** Relative to the project. Metro's virtual prelude has no path and is excluded. */
function readSourcePaths(bundlePath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative('.', source));
}

function checkBundle(bundlePath: string) {
  const sourcePaths = readSourcePaths(bundlePath);
  assert(
    sourcePaths.includes('index.js'),
    `${bundlePath}.map does not list index.js`,
  );
  const unexpectedPaths = sourcePaths.filter(
    sourcePath => !RELEASE_ROOTS.includes(sourcePath.split(path.sep)[0]),
  );
  assert(
    unexpectedPaths.length === 0,
    `${bundlePath} contains ${unexpectedPaths.join(', ')}`,
  );
  // The worklets plugin only warns when it falls back from bytecode to source.
  assert.deepEqual(
    new Set(
      readFileSync(bundlePath, 'utf8').match(/(?<=_init_data\d* = \{\s*)\w+/g),
    ),
    new Set(['bytecode']),
    `${bundlePath} has worklets that are not Hermes bytecode`,
  );
}

function compileBundle(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    getHermesCompilerPath(),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

const {values: options} = parseArgs({
  options: {'update-credits': {type: 'boolean'}},
});

const bundlePaths = PLATFORMS.map(platform => {
  const bundlePath = buildBundle(platform);
  checkBundle(bundlePath);
  const megabytes = statSync(compileBundle(bundlePath)).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode, with nothing from dev/`,
  );
  return bundlePath;
});

const credits = readLicenseCredits(bundlePaths.flatMap(readSourcePaths));
if (options['update-credits']) {
  writeFileSync(CREDITS_PATH, `${JSON.stringify(credits, null, 2)}\n`);
}
assert.deepEqual(
  JSON.parse(readFileSync(CREDITS_PATH, 'utf8')),
  credits,
  `${CREDITS_PATH} does not match the bundled packages: run with --update-credits`,
);

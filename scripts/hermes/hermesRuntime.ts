import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {transformAsync} from '@babel/core';
import {build} from 'rolldown';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ENTRY_VARIABLE = 'hermesEntry';

const PACKAGED_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** Babel transforms for the syntax that Hermes 0.12 lacks. */
const SYNTAX_TRANSFORMS = [
  'transform-async-generator-functions',
  'transform-async-to-generator',
  'transform-block-scoping',
  'transform-class-properties',
  'transform-class-static-block',
  'transform-classes',
  'transform-named-capturing-groups-regex',
  'transform-private-methods',
  'transform-unicode-property-regex',
];

/** Runs in a fresh VM at each call. `input` and the result must be JSON values. */
export type HermesFunction<Input, Output> = (input: Input) => Promise<Output>;

function getHermesPath(): string {
  return (
    process.env.HERMES_PATH ||
    require.resolve(`hermes-engine-cli/${PACKAGED_BINARIES[process.platform]}`)
  );
}

/** Runs JavaScript source on the Hermes VM, optimized as in a release build, and returns what it prints. */
export async function runHermesSource(source: string): Promise<string> {
  const execution = promisify(execFile)(getHermesPath(), ['-O', '-w', '-'], {
    maxBuffer: Infinity,
  });
  // A VM that exits early breaks the pipe; its exit status is the error to report.
  execution.child.stdin?.on('error', () => {}).end(source);
  return (await execution).stdout;
}

async function bundleEntry(entryPath: string): Promise<string> {
  const {output} = await build({
    input: entryPath,
    tsconfig: path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
    transform: {define: {'process.env.NODE_ENV': '"production"'}},
    output: {format: 'iife', name: ENTRY_VARIABLE, strict: true},
    write: false,
  });
  const lowered = await transformAsync(output[0].code, {
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      [
        '@babel/preset-env',
        {targets: {node: '20'}, include: SYNTAX_TRANSFORMS},
      ],
    ],
  });
  return lowered!.code!;
}

/**
 * Bundles the TypeScript module at `entryPath` and returns a function that calls its export
 * `exportName` on the Hermes VM: the one at HERMES_PATH, otherwise that of hermes-engine-cli.
 * The export may be asynchronous.
 */
export async function createHermesFunction<Input, Output>(
  entryPath: string,
  exportName: string,
): Promise<HermesFunction<Input, Output>> {
  const bundle = await bundleEntry(entryPath);
  return async input => {
    const inputLiteral = JSON.stringify(JSON.stringify({input}));
    const printed = await runHermesSource(`${bundle}
      Promise.resolve(JSON.parse(${inputLiteral}).input)
        .then(input => ${ENTRY_VARIABLE}.${exportName}(input))
        .then(output => ({output}), error => ({error: error.message}))
        .then(outcome => print(JSON.stringify(outcome)));`);
    const outcome: {output: Output} | {error: string} = JSON.parse(printed);
    if ('error' in outcome) {
      throw new Error(outcome.error);
    }
    return outcome.output;
  };
}

import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {bundleModule} from '../worklets/bundleModule';

const ENTRY_VARIABLE = 'hermesEntry';

const PACKAGED_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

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
  const {stdout} = await execution.catch((error: Error) => {
    throw new Error(
      `The Hermes VM failed (HERMES_PATH selects another): ${error.message}`,
    );
  });
  return stdout;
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
  const bundle = await bundleModule(entryPath, ENTRY_VARIABLE);
  return async input => {
    const inputLiteral = JSON.stringify(JSON.stringify({input}));
    const stdout = await runHermesSource(`${bundle}
      Promise.resolve(JSON.parse(${inputLiteral}).input)
        .then(input => ${ENTRY_VARIABLE}.${exportName}(input))
        .then(output => ({output}), error => ({error: error.message}))
        .then(outcome => print(JSON.stringify(outcome)));`);
    const outcome: {output: Output} | {error: string} = JSON.parse(stdout);
    if ('error' in outcome) {
      throw new Error(outcome.error);
    }
    return outcome.output;
  };
}

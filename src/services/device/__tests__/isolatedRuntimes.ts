import {createContext, runInContext} from 'node:vm';

/** Like a worklet runtime, a fresh context has only the ECMAScript globals. */
export const createWorkletRuntime = jest.fn(() => {
  const context = createContext();
  // Script-level bindings bypass the context's slow global interceptor.
  runInContext('const Math = globalThis.Math;', context);
  return context;
});

/** Evaluates worklets from the source that the Babel plugin attached to them, as the phone does. */
export async function runOnRuntimeAsync(runtime, ...values) {
  const [worklet, ...args] = values.map(value =>
    typeof value === 'function'
      ? runInContext(value.__initData.code, runtime)
      : value,
  );
  return worklet(...args);
}

import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

interface WorkletThread {
  /** `input` and the worklet's result must be JSON values. */
  runWorklet<Input, Output>(
    worklet: (input: Input) => Output,
    input: Input,
  ): Promise<Output>;
}

/**
 * Values cross the thread boundary as JSON text. The library's serializer makes a native call for
 * each field and caches by object identity, so an array changed since an earlier call would be stale.
 */
function callWithJson<Input, Output>(
  worklet: (input: Input) => Output,
  inputJson: string,
): string {
  'worklet';
  return JSON.stringify(worklet(JSON.parse(inputJson)));
}

/** A thread whose runtime starts on the first call, and again after a failure. */
export function createWorkletThread(name: string): WorkletThread {
  let runtime: WorkletRuntime | null = null;
  return {
    async runWorklet(worklet, input) {
      runtime ??= createWorkletRuntime({name});
      try {
        return JSON.parse(
          await runOnRuntimeAsync(
            runtime,
            callWithJson,
            worklet,
            JSON.stringify(input),
          ),
        );
      } catch (error) {
        // The failed call may have left the runtime's module state inconsistent.
        runtime = null;
        throw error;
      }
    },
  };
}

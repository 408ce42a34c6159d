import vm from 'node:vm';

const context = vm.createContext({});
const functionsByCode = new Map();

/**
 * Copies a value as the worklets library sends it to a phone's UI runtime: a worklet is evaluated
 * from its transformed source in a context of its own, with only its recorded closure, and any
 * other function throws when it is called there.
 */
export function transferToUiRuntime(value) {
  if (typeof value === 'function') {
    return transferFunction(value);
  }
  if (Array.isArray(value)) {
    return value.map(transferToUiRuntime);
  }
  if (
    value === null ||
    typeof value !== 'object' ||
    value._isReanimatedSharedValue
  ) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [
      key,
      transferToUiRuntime(field),
    ]),
  );
}

function transferFunction(source) {
  if (source.isAvailableOnUiRuntime) {
    return source;
  }
  if (!source.__initData) {
    const throwError = () => {
      throw new Error(
        `${source.name} is not a worklet, but was called on the UI runtime.`,
      );
    };
    return Object.assign(throwError, {source});
  }
  const {code} = source.__initData;
  if (!functionsByCode.has(code)) {
    functionsByCode.set(code, vm.runInContext(`(${code})`, context));
  }
  return functionsByCode
    .get(code)
    .bind({__closure: transferToUiRuntime(source.__closure)});
}

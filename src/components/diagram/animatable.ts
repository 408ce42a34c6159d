import {isSharedValue, type DerivedValue} from 'react-native-reanimated';

/** A constant, or a value that changes on the UI thread. */
export type Animatable<Value> = Value | DerivedValue<Value>;

export function readValue<Value>(source: Animatable<Value>): Value {
  'worklet';
  return isSharedValue<Value>(source) ? source.value : (source as Value);
}

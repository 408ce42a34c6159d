import {Screen} from '@/components/ui/Screen';

export function FindHandicapScreen() {
  return <Screen title="FindHandicap">{null}</Screen>;
}

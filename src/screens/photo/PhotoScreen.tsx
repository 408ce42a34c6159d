import {Screen} from '@/components/ui/Screen';

export function PhotoScreen() {
  return <Screen title="Photo">{null}</Screen>;
}

import {Screen} from '@/components/ui/Screen';

export function SharedLayoutScreen() {
  return <Screen title="SharedLayout">{null}</Screen>;
}

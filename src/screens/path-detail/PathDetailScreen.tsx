import {Screen} from '@/components/ui/Screen';

export function PathDetailScreen() {
  return <Screen title="PathDetail">{null}</Screen>;
}

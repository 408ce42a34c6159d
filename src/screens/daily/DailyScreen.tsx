import {Screen} from '@/components/ui/Screen';

export function DailyScreen() {
  return <Screen title="Daily">{null}</Screen>;
}

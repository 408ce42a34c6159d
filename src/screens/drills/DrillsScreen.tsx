import {Screen} from '@/components/ui/Screen';

export function DrillsScreen() {
  return <Screen title="Drills">{null}</Screen>;
}

import {Screen} from '@/components/ui/Screen';

export function ResultsScreen() {
  return <Screen title="Results">{null}</Screen>;
}

import {Screen} from '@/components/ui/Screen';

export function DrillProblemScreen() {
  return <Screen title="DrillProblem">{null}</Screen>;
}

import {Screen} from '@/components/ui/Screen';

export function MyPracticeScreen() {
  return <Screen title="MyPractice">{null}</Screen>;
}

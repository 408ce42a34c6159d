import {Screen} from '@/components/ui/Screen';

export function MyLayoutsScreen() {
  return <Screen title="MyLayouts">{null}</Screen>;
}

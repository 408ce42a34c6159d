import {Screen} from '@/components/ui/Screen';

export function MoreGamesScreen() {
  return <Screen title="MoreGames">{null}</Screen>;
}

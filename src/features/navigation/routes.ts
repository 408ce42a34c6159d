import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {LayoutOrigin, PlayerLayout} from '@/domain/layout';
import type {SharedShot} from '@/domain/share/shotCode';
import type {Path, RatedShot, Safety} from '@/engine';
import type {TableSize} from '@/engine/table/types';

interface LayoutParams {
  layout: PlayerLayout;
  origin: LayoutOrigin;
}

export type RouteParams = {
  Onboarding: undefined;
  Table: undefined;
  /** With `seed`, Results selects that shot's route or states why it is not listed. */
  Results: LayoutParams & {seed?: SharedShot};
  /** Without `path`, the player tries a shot with no answer shown. Previous and next step through `paths`. */
  PathDetail: LayoutParams & {path?: Path | Safety; paths?: Path[]};
  /** `path` is a ranked path, or the player's own shot. */
  Practice: LayoutParams & {path: RatedShot};
  Photo: undefined;
  SharedLayout: {layout: PlayerLayout; shot?: SharedShot};
  Menu: undefined;
  Daily: undefined;
  Drills: undefined;
  DrillProblem: {problemId: string};
  MyPractice: undefined;
  MyLayouts: undefined;
  FindHandicap: undefined;
  Settings: undefined;
  MyTable: {tableSize: TableSize};
  MoreGames: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {LayoutOrigin, PlayerLayout} from '@/domain/layout';
import type {Path} from '@/engine';
import type {Shot} from '@/engine/physics/types';

interface LayoutParams {
  layout: PlayerLayout;
  origin: LayoutOrigin;
}

export type RouteParams = {
  Onboarding: undefined;
  Table: undefined;
  /** With `seedShot`, Results selects that shot's route or says that it no longer scores. */
  Results: LayoutParams & {seedShot?: Shot};
  PathDetail: LayoutParams & {path: Path};
  Practice: LayoutParams & {path: Path};
  Photo: undefined;
  SharedLayout: {layout: PlayerLayout; shot?: Shot; rank?: number};
  Menu: undefined;
  Daily: undefined;
  Drills: undefined;
  DrillProblem: {problemId: string};
  MyPractice: undefined;
  MyLayouts: undefined;
  FindHandicap: undefined;
  Settings: undefined;
  MoreGames: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

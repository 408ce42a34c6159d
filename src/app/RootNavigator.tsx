import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {armTapGuard} from '@/components/ui/tapGuard';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {AboutScreen} from '@/screens/about/AboutScreen';
import {DailyScreen} from '@/screens/daily/DailyScreen';
import {DrillProblemScreen} from '@/screens/drill-problem/DrillProblemScreen';
import {DrillsScreen} from '@/screens/drills/DrillsScreen';
import {FindHandicapScreen} from '@/screens/find-handicap/FindHandicapScreen';
import {MenuScreen} from '@/screens/menu/MenuScreen';
import {MoreGamesScreen} from '@/screens/more-games/MoreGamesScreen';
import {MyLayoutsScreen} from '@/screens/my-layouts/MyLayoutsScreen';
import {MyPracticeScreen} from '@/screens/my-practice/MyPracticeScreen';
import {MyTableScreen} from '@/screens/my-table/MyTableScreen';
import {OnboardingScreen} from '@/screens/onboarding/OnboardingScreen';
import {PathDetailScreen} from '@/screens/path-detail/PathDetailScreen';
import {PhotoScreen} from '@/screens/photo/PhotoScreen';
import {PracticeScreen} from '@/screens/practice/PracticeScreen';
import {ResultsScreen} from '@/screens/results/ResultsScreen';
import {SettingsScreen} from '@/screens/settings/SettingsScreen';
import {SharedLayoutScreen} from '@/screens/shared-layout/SharedLayoutScreen';
import {TableScreen} from '@/screens/table/TableScreen';
import type {RouteParams} from '@/features/navigation/routes';
import {IncomingLinks} from './IncomingLinks';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 otherwise goes back on any rightward swipe, which the table and the scrubber need.
  fullScreenGestureEnabled: false,
};

const SCREEN_LISTENERS = {focus: armTapGuard};

export function RootNavigator() {
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  return (
    <NavigationContainer theme={DarkTheme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenListeners={SCREEN_LISTENERS}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Table" component={TableScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="PathDetail" component={PathDetailScreen} />
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen name="Photo" component={PhotoScreen} />
            <Stack.Screen name="SharedLayout" component={SharedLayoutScreen} />
            <Stack.Screen name="Menu" component={MenuScreen} />
            <Stack.Screen name="Daily" component={DailyScreen} />
            <Stack.Screen name="Drills" component={DrillsScreen} />
            <Stack.Screen name="DrillProblem" component={DrillProblemScreen} />
            <Stack.Screen name="MyPractice" component={MyPracticeScreen} />
            <Stack.Screen name="MyLayouts" component={MyLayoutsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="MyTable" component={MyTableScreen} />
            <Stack.Screen name="MoreGames" component={MoreGamesScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="FindHandicap" component={FindHandicapScreen} />
      </Stack.Navigator>
      <IncomingLinks />
    </NavigationContainer>
  );
}

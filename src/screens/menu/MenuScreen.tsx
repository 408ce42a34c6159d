import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import type {ScreenProps} from '@/features/navigation/routes';

const MENU_ITEMS = [
  {name: 'daily', route: 'Daily', Icon: CalendarDays},
  {name: 'drills', route: 'Drills', Icon: Target},
  {name: 'myPractice', route: 'MyPractice', Icon: ChartColumn},
  {name: 'myLayouts', route: 'MyLayouts', Icon: Bookmark},
  {name: 'findHandicap', route: 'FindHandicap', Icon: Calculator},
  {name: 'settings', route: 'Settings', Icon: Settings},
  {name: 'moreGames', route: 'MoreGames', Icon: Gamepad2},
  {name: 'about', route: 'About', Icon: Info},
] as const;

export function MenuScreen({navigation}: ScreenProps<'Menu'>) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <Screen title={t('table.menu')} scrollable>
      {MENU_ITEMS.map(({name, route, Icon}) => (
        <ListRow
          key={name}
          title={t(`settings.menu.${name}`)}
          leading={<Icon size={22} color={colors.accentText} />}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Screen>
  );
}

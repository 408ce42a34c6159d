import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Touchable} from '@/components/ui/Touchable';
import {useAppSelector} from '@/data/hooks';
import {selectIsTableCalibrated} from '@/data/table-profiles/tableProfilesSlice';
import type {TableSize} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {SPACING} from '@/theme/tokens';
import {useAppNavigation} from '../navigation/routes';

/** States which table the estimates are simulated on, and opens the calibration of `tableSize`. */
export function TableNotice({tableSize}: {tableSize: TableSize}) {
  const t = useTranslation();
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const isCalibrated = useAppSelector(state =>
    selectIsTableCalibrated(state, tableSize),
  );
  return (
    <Touchable
      style={styles.notice}
      onPress={() => navigation.navigate('MyTable', {tableSize})}>
      <View style={styles.sentences}>
        <AppText size="caption" color="textSecondary" compact>
          {t('myTable.notice.message')}
        </AppText>
        <AppText size="caption" bold compact>
          {t(isCalibrated ? 'myTable.notice.calibrated' : 'myTable.title')}
        </AppText>
      </View>
      <ChevronRight size={14} color={colors.text} style={styles.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  sentences: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xxs,
  },
  icon: {flexShrink: 0},
});

import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {BallPositionList} from '@/components/BallPositionList';
import {TableEditor} from '@/components/table-editor/TableEditor';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import type {PlayerLayout} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {styles} from './styles';

interface LockedTableProps {
  layout: PlayerLayout;
  /** The content of the card between the table and the edge numbers. */
  children: ReactNode;
}

/** A given layout, which can be zoomed but not changed, with each ball's edge numbers. */
export function LockedTable({layout, children}: LockedTableProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <>
      <View style={styles.table}>
        <TableEditor layout={layout} />
        <View style={styles.caption}>
          <Lock size={FONT_SIZE.caption} color={colors.textSecondary} />
          <AppText size="caption" color="textSecondary" compact>
            {t('drills.locked')}
          </AppText>
        </View>
      </View>
      <ScrollView
        tabIndex={0}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}>
        <Card style={styles.summary}>{children}</Card>
        <BallPositionList layout={layout} />
      </ScrollView>
    </>
  );
}

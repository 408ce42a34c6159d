import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';
import {BallPositionList} from '@/components/BallPositionList';
import {TableEditor} from '@/components/table-editor/TableEditor';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import type {PlayerLayout} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {FONT_SIZE} from '@/theme/tokens';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {BallPositionColumn} from './BallPositionColumn';
import {styles} from './styles';

interface LockedTableProps {
  layout: PlayerLayout;
  /** The content of the card below the table. */
  children: ReactNode;
}

function LockNote({style}: Pick<ViewProps, 'style'>) {
  const t = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.iconRow, styles.lockNote, style]}>
      <Lock size={FONT_SIZE.caption} color={colors.textSecondary} />
      <AppText size="caption" color="textSecondary" compact>
        {t('drills.locked')}
      </AppText>
    </View>
  );
}

/** A read-only, zoomable layout with each ball's edge numbers. */
export function LockedTable({layout, children}: LockedTableProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <View style={styles.table}>
        <TableEditor
          layout={layout}
          resetKey={layout}
          panel={
            isShortScreen && (
              <>
                <BallPositionColumn layout={layout} />
                <LockNote />
              </>
            )
          }
        />
      </View>
      <ScrollView
        tabIndex={0}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}>
        {!isShortScreen && <LockNote style={styles.centered} />}
        <Card style={styles.summary}>{children}</Card>
        {!isShortScreen && <BallPositionList layout={layout} />}
      </ScrollView>
    </>
  );
}

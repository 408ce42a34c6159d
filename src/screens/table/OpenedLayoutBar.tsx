import {AppText} from '@/components/ui/AppText';
import {Card, useCardStyles} from '@/components/ui/Card';
import {Touchable} from '@/components/ui/Touchable';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {useAppSelector} from '@/data/hooks';
import {selectIdenticalLayout} from '@/data/layouts/layoutSelectors';
import type {OpenedLayout} from '@/data/table/tableSlice';
import {getLayoutTitle} from '@/features/save-layout/describeLayout';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {useStyles} from './styles';

interface OpenedLayoutBarProps {
  openedLayout: OpenedLayout;
  onClose: () => void;
}

export function OpenedLayoutBar({
  openedLayout: {layout, source, name, editedLayout},
  onClose,
}: OpenedLayoutBarProps) {
  const t = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  useTapGuard();
  // The layout can have been saved or renamed since it was opened.
  const savedLayout = useAppSelector(state =>
    selectIdenticalLayout(state, layout),
  );
  const title = savedLayout
    ? getLayoutTitle(savedLayout, language)
    : (name ??
      t(
        source === 'shared' ? 'share.sharedLayout' : 'table.opened.savedLayout',
      ));

  return (
    <Card style={[cardStyles.selected, styles.openedBar]}>
      <AppText size="small" bold compact numberOfLines={2} style={styles.fill}>
        {editedLayout ? t('table.opened.editedName', {name: title}) : title}
      </AppText>
      <Touchable onPress={onClose} style={styles.closeButton}>
        <AppText size="small" color="accentText" bold compact>
          {t('table.opened.close')}
        </AppText>
      </Touchable>
    </Card>
  );
}

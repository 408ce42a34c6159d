import {useToast} from '@/components/ui/Toast';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {selectIdenticalLayout} from '@/data/layouts/layoutSelectors';
import {saveLayout} from '@/data/layouts/layoutThunks';
import type {PlayerLayout, TableSource} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';
import {LayoutNameSheet} from './LayoutNameSheet';

export interface SaveLayoutProps {
  layout: PlayerLayout;
  source: TableSource;
  /** Encodes the shot that is saved with the layout. */
  shareCode?: string;
}

export function SaveLayoutSheet({
  layout,
  source,
  shareCode,
  onClose,
}: SaveLayoutProps & {onClose: () => void}) {
  const t = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const savedLayout = useAppSelector(state =>
    selectIdenticalLayout(state, layout),
  );
  return (
    <LayoutNameSheet
      title={t('layouts.save')}
      note={savedLayout && t('layouts.alreadySaved')}
      initialName={savedLayout?.name}
      onSave={name => {
        dispatch(saveLayout({layout, source, name, shareCode}));
        showToast(t('layouts.saved'));
      }}
      onClose={onClose}
    />
  );
}

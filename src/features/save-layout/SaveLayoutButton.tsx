import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import {useState} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {useAppSelector} from '@/data/hooks';
import {selectIdenticalLayout} from '@/data/layouts/layoutSelectors';
import {useTranslation} from '@/i18n/useTranslation';
import {SaveLayoutSheet, type SaveLayoutProps} from './SaveLayoutSheet';

export function SaveLayoutButton(props: SaveLayoutProps) {
  const t = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedLayout = useAppSelector(state =>
    selectIdenticalLayout(state, props.layout),
  );
  return (
    <>
      <IconButton
        icon={savedLayout ? BookmarkCheck : Bookmark}
        label={t('layouts.save')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SaveLayoutSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

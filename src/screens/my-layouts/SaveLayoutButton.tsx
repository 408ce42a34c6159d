import Bookmark from 'lucide-react-native/icons/bookmark';
import {IconButton} from '@/components/ui/IconButton';
import type {PlayerLayout, TableSource} from '@/domain/layout';
import {useTranslation} from '@/i18n/useTranslation';

export function SaveLayoutButton(_props: {
  layout: PlayerLayout;
  source: TableSource;
}) {
  const t = useTranslation();
  return <IconButton icon={Bookmark} label={t('common.save')} disabled />;
}

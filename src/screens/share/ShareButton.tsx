import Share2 from 'lucide-react-native/icons/share-2';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import type {PlayerLayout} from '@/domain/layout';
import type {Path} from '@/engine/analysis/types';
import {useTranslation} from '@/i18n/useTranslation';

interface ShareButtonProps {
  variant: 'stacked' | 'icon';
  layout: PlayerLayout;
  /** Without it, the layout's best path is shared. */
  path?: Path;
}

export function ShareButton({variant}: ShareButtonProps) {
  const t = useTranslation();
  const buttonProps = {icon: Share2, label: t('common.share'), disabled: true};
  return variant === 'icon' ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button variant="stacked" {...buttonProps} />
  );
}

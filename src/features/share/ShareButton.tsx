import Share2 from 'lucide-react-native/icons/share-2';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import type {PlayerLayout} from '@/domain/layout';
import type {SharedShot} from '@/domain/share/shotCode';
import {useTranslation} from '@/i18n/useTranslation';
import {useShareViewModel} from './useShareViewModel';

interface ShareButtonProps {
  variant: 'stacked' | 'icon';
  layout: PlayerLayout;
  /** Without it, the layout's best path is shared. */
  path?: SharedShot;
}

export function ShareButton({variant, ...content}: ShareButtonProps) {
  const t = useTranslation();
  const {isSharing, startShare, hiddenPicture} = useShareViewModel(content);
  const buttonProps = {
    icon: Share2,
    label: t('common.share'),
    busy: isSharing,
    onPress: startShare,
  };
  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button variant="stacked" {...buttonProps} />
      )}
      {hiddenPicture}
    </>
  );
}

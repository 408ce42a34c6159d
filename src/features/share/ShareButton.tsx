import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {useTranslation} from '@/i18n/useTranslation';
import {ShareFormatSheet} from './ShareFormatSheet';
import type {ShareSubject} from './useShareViewModel';

interface ShareButtonProps extends ShareSubject {
  variant: 'stacked' | 'icon';
}

/** Shares the subject that its props describe at the time of the press. */
export function ShareButton({variant, ...subject}: ShareButtonProps) {
  const t = useTranslation();
  const [sharedSubject, setSharedSubject] = useState<ShareSubject | null>(null);
  const buttonProps = {
    icon: Share2,
    label: t('common.share'),
    onPress: () => setSharedSubject(subject),
  };
  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button variant="stacked" {...buttonProps} />
      )}
      {sharedSubject && (
        <ShareFormatSheet
          subject={sharedSubject}
          onClose={() => setSharedSubject(null)}
        />
      )}
    </>
  );
}

import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '@/components/ui/ListRow';
import {Sheet} from '@/components/ui/Sheet';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {SHARE_FORMATS} from './composeShare';
import {useShareViewModel, type ShareSubject} from './useShareViewModel';

const FORMAT_ICONS = {pictureAndLink: ImageIcon, linkOnly: Link};

interface ShareFormatSheetProps {
  subject: ShareSubject;
  onClose: () => void;
}

/** Stays open during the upload, so that the system's share sheet cannot open over another screen. */
export function ShareFormatSheet({subject, onClose}: ShareFormatSheetProps) {
  const t = useTranslation();
  const {colors} = useTheme();
  const {pendingFormat, startShare, hiddenPicture} = useShareViewModel(
    subject,
    onClose,
  );
  return (
    <Sheet title={t('common.share')} onClose={onClose}>
      {SHARE_FORMATS.map(format => {
        const Icon = FORMAT_ICONS[format];
        const isPending = format === pendingFormat;
        const title = t(`share.${format}.title`);
        const description = t(
          isPending ? 'share.preparing' : `share.${format}.description`,
        );
        return (
          <ListRow
            key={format}
            aria-busy={isPending}
            disabled={pendingFormat && !isPending}
            title={title}
            description={description}
            leading={
              isPending ? (
                <ActivityIndicator aria-hidden color={colors.text} />
              ) : (
                <Icon size={20} color={colors.text} />
              )
            }
            onPress={() => startShare(format)}
          />
        );
      })}
      {hiddenPicture}
    </Sheet>
  );
}

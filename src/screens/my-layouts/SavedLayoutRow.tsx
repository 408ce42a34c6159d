import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {View} from 'react-native';
import {TableThumbnail} from '@/components/diagram/TableThumbnail';
import {ShotThumbnail} from '@/components/playback/ShotThumbnail';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {Touchable} from '@/components/ui/Touchable';
import type {SavedLayout} from '@/data/layouts/layoutRecords';
import {describeSetup} from '@/i18n/describeSetup';
import {getSharedShotTitle} from '@/i18n/advice/describeSharedShot';
import {useLanguage, useTranslation} from '@/i18n/useTranslation';
import {
  formatCreationTime,
  getLayoutTitle,
} from '@/features/save-layout/describeLayout';
import {decodeSavedShot} from './decodeSavedShot';
import {styles} from './styles';

const THUMBNAIL_WIDTH_POINTS = 96;

interface SavedLayoutRowProps {
  savedLayout: SavedLayout;
  attemptCount: number;
  onOpen: (savedLayout: SavedLayout) => void;
  onRename: (savedLayout: SavedLayout) => void;
  onDelete: (savedLayout: SavedLayout) => void;
}

export const SavedLayoutRow = memo(
  ({
    savedLayout,
    attemptCount,
    onOpen,
    onRename,
    onDelete,
  }: SavedLayoutRowProps) => {
    const t = useTranslation();
    const language = useLanguage();
    const {layout, name} = savedLayout;
    const title = getLayoutTitle(savedLayout, language);
    const shot = decodeSavedShot(savedLayout);
    return (
      <Card style={styles.row}>
        <Touchable onPress={() => onOpen(savedLayout)} style={styles.summary}>
          {shot ? (
            <ShotThumbnail
              layout={layout}
              shot={shot}
              width={THUMBNAIL_WIDTH_POINTS}
            />
          ) : (
            <TableThumbnail layout={layout} width={THUMBNAIL_WIDTH_POINTS} />
          )}
          <View style={styles.text}>
            <AppText bold>{title}</AppText>
            {shot && (
              <AppText size="small">{getSharedShotTitle(t, shot)}</AppText>
            )}
            <AppText size="small" color="textSecondary">
              {describeSetup(t, layout)}
            </AppText>
            {attemptCount > 0 && (
              <AppText size="small" color="textSecondary">
                {t('layouts.attemptCount', {count: attemptCount})}
              </AppText>
            )}
            {name ? (
              <AppText size="caption" color="textSecondary">
                {formatCreationTime(savedLayout, language)}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        <View>
          <IconButton
            icon={Pencil}
            label={t('layouts.renameLayout', {title})}
            onPress={() => onRename(savedLayout)}
          />
          <IconButton
            icon={Trash}
            label={t('layouts.deleteLayout', {title})}
            onPress={() => onDelete(savedLayout)}
          />
        </View>
      </Card>
    );
  },
);

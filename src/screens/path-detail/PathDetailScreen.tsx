import {useMemo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {PLAYBACK_PADDING_POINTS} from '@/components/playback/PlaybackTable';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {Screen} from '@/components/ui/Screen';
import {getOuterSize, type Size} from '@/domain/diagram/geometry';
import {clampValue} from '@/engine/table/clampValue';
import {TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import type {TableSize} from '@/engine/table/types';
import type {ScreenProps} from '@/features/navigation/routes';
import {ShareButton} from '@/features/share/ShareButton';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {COMPACT_FONT_SCALE} from '@/theme/tokens';
import {useIsShortScreen} from '@/theme/useIsShortScreen';
import {AdviceArea} from './AdviceArea';
import {PlayBar} from './PlayBar';
import {ShotPictures} from './ShotPictures';
import {ShotTable} from './ShotTable';
import {TABLE_OUTSET_POINTS, useStyles} from './styles';
import {
  usePathDetailViewModel,
  type PathDetailViewModel,
} from './usePathDetailViewModel';

const ADVICE_HEIGHT_POINTS = 228;
const PICTURE_COLUMN_WIDTH_POINTS = {min: 98, max: 150};
/** Under a sideways table, the pictures have captions from this height of the advice area. */
const MIN_CAPTIONED_ADVICE_HEIGHT_POINTS = 290;

/** The size does not depend on the advice, so the table stays still while the shot changes. */
function getTableArea(
  tableSize: TableSize,
  {width, height}: Size,
  isSideways: boolean,
  fontScale: number,
): Size {
  const {left, top, right, bottom} = PLAYBACK_PADDING_POINTS;
  const outerSize = getOuterSize(TABLE_DIMENSIONS_MM[tableSize], 'upright');
  const aspectRatio = outerSize.width / outerSize.height;
  if (isSideways) {
    const tableWidth = width + 2 * TABLE_OUTSET_POINTS;
    const fittedHeight =
      (tableWidth - left - right) * aspectRatio + top + bottom;
    return {
      width: tableWidth,
      height: Math.ceil(
        Math.min(
          fittedHeight,
          Math.max(height - ADVICE_HEIGHT_POINTS, height / 3),
        ),
      ),
    };
  }
  const tableHeight = Math.floor(
    height -
      ADVICE_HEIGHT_POINTS * clampValue(fontScale, 1, COMPACT_FONT_SCALE),
  );
  const fittedWidth = Math.ceil(
    (tableHeight - top - bottom) * aspectRatio + left + right,
  );
  const rowWidth = width + TABLE_OUTSET_POINTS;
  const {min, max} = PICTURE_COLUMN_WIDTH_POINTS;
  return {
    width: clampValue(fittedWidth, rowWidth - max, rowWidth - min),
    height: tableHeight,
  };
}

function PathDetailBody({
  viewModel,
  area,
}: {
  viewModel: PathDetailViewModel;
  area: Size;
}) {
  const styles = useStyles();
  const isSideways = useIsShortScreen();
  const {fontScale} = useWindowDimensions();
  const {tableSize} = viewModel.layout;
  const tableArea = useMemo(
    () => getTableArea(tableSize, area, isSideways, fontScale),
    [tableSize, area, isSideways, fontScale],
  );
  return (
    <View style={[area, styles.body]}>
      <View
        style={[
          styles.diagrams,
          isSideways && styles.sidewaysDiagrams,
          {height: tableArea.height},
        ]}>
        <ShotTable viewModel={viewModel} area={tableArea} />
        {!isSideways && (
          <ShotPictures viewModel={viewModel} direction="column" />
        )}
      </View>
      <AdviceArea
        viewModel={viewModel}
        pictures={
          isSideways && (
            <ShotPictures
              viewModel={viewModel}
              direction="row"
              areCaptionsHidden={
                area.height - tableArea.height <
                MIN_CAPTIONED_ADVICE_HEIGHT_POINTS
              }
            />
          )
        }
      />
    </View>
  );
}

export function PathDetailScreen({route: {params}}: ScreenProps<'PathDetail'>) {
  const t = useTranslation();
  const styles = useStyles();
  const viewModel = usePathDetailViewModel(params);
  const {layout, finalShot, isConcealed} = viewModel;
  const name = isConcealed
    ? t('playback.tryMyself')
    : getPathTitle(t, finalShot);
  return (
    <Screen
      title={'rank' in finalShot ? `${finalShot.rank} · ${name}` : name}
      rightAction={
        !isConcealed && (
          <ShareButton variant="icon" layout={layout} path={finalShot} />
        )
      }
      footer={<PlayBar viewModel={viewModel} />}>
      <MeasuredArea style={styles.bodyArea}>
        {area => <PathDetailBody viewModel={viewModel} area={area} />}
      </MeasuredArea>
    </Screen>
  );
}

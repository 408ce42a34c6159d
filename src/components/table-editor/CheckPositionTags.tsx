import {positionLabels} from '@/domain/diagram/positionLabels';
import type {BallId, TableLayout} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {createThemedStyles} from '@/theme/theme';
import {RADIUS, SPACING} from '@/theme/tokens';
import {TableLabel} from '../diagram/PositionedView';
import {AppText} from '../ui/AppText';
import type {TableZoom} from '../zoom/useTableZoom';

const TAG_SIZE = {width: 92, height: 22};

interface CheckPositionTagsProps {
  layout: TableLayout;
  ballIds: readonly BallId[];
  tableZoom: TableZoom;
}

export function CheckPositionTags({
  layout: {game, balls},
  ballIds,
  tableZoom: {frame, viewport},
}: CheckPositionTagsProps) {
  const t = useTranslation();
  const styles = useStyles();
  const tags = balls
    .filter(({id}) => ballIds.includes(id))
    .map(ball => ({id: ball.id, position: ball, size: TAG_SIZE}));
  return positionLabels(tags, {game, ballCenters: balls}, frame.fitted).map(
    tag => (
      <TableLabel key={tag.id} aria-hidden label={tag} viewport={viewport}>
        <AppText
          size="caption"
          color="warning"
          bold
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.tag}>
          {t('table.checkPosition')}
        </AppText>
      </TableLabel>
    ),
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tag: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
}));

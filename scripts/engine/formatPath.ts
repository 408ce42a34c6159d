import type {Path, ShotRating} from '@/engine';
import {findRectangleExit} from '@/engine/notation/railAim';
import {getAimNumber} from '@/engine/notation/railScale';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {getCushionKind, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {getEdgeNumbers} from '@/engine/table/edgeNumbers';
import type {TableLayout} from '@/engine/table/types';
import {getInstructionText} from '@/i18n/advice/instructionText';
import type {Translate} from '@/i18n/translator';

type RatedShot = DescribedShot & {rating: ShotRating} & Pick<
    Path,
    'rank' | 'routeKey'
  > &
  Partial<Pick<Path, 'variantOfRank' | 'nextShotNote' | 'isRefined'>>;

const COPIED_FIELDS = [
  'rank',
  'routeKey',
  'variantOfRank',
  'type',
  'shotPattern',
  'isTwiceAround',
  'firstBallId',
  'thickness',
  'side',
  'cushions',
  'tipX',
  'tipY',
  'speed',
  'stroke',
  'isCueRaised',
  'diamonds',
  'nextShotNote',
  'isRefined',
  'shot',
  'contacts',
] as const;

function formatRailAim(
  layout: TableLayout,
  {aim, railScale, shot}: DescribedShot,
) {
  if (aim.kind !== 'rail') {
    return undefined;
  }
  const {x, y, cushion} = findRectangleExit(layout, shot.directionDegrees, 0);
  const edgeNumber = getEdgeNumbers(
    {x, y},
    TABLE_DIMENSIONS_MM[layout.tableSize],
  )[getCushionKind(cushion)];
  return {
    aimPoint: {cushion, x, y, edgeNumber},
    railAim: {
      cushion: aim.cushion,
      number: getAimNumber(aim, railScale!),
      ...railScale,
    },
  };
}

/** A path with the fields of docs/engine-command.md. The text is for a white cue ball. */
export function formatPath(t: Translate, layout: TableLayout, path: RatedShot) {
  return {
    ...Object.fromEntries(COPIED_FIELDS.map(name => [name, path[name]])),
    instructionText: getInstructionText(
      t,
      {...layout, cueColor: 'white'},
      path,
    ),
    ...formatRailAim(layout, path),
    ...path.rating,
  };
}

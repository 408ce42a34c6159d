import {TOUCHING_GAP_MM} from '@/engine/rules/fouls';
import {
  BALL_RADIUS_MM,
  getDistance,
  TABLE_DIMENSIONS_MM,
} from '@/engine/table/dimensions';
import {getBall} from '@/engine/table/geometry';
import type {
  BallPosition,
  Game,
  TableLayout,
  TableSetup,
} from '@/engine/table/types';
import {getPairs} from './separateBalls';

/**
 * Scales the centre of `cluster` with the table and the offsets within it with the ball radius.
 * A cluster that touches a cushion before or after scaling keeps its original gap to that cushion.
 */
function scaleCluster(
  cluster: readonly BallPosition[],
  source: TableSetup,
  target: TableSetup,
): BallPosition[] {
  const sourceRadius = BALL_RADIUS_MM[source.game];
  const radiusRatio = BALL_RADIUS_MM[target.game] / sourceRadius;

  function scaleAxis(values: number[], dimension: 'length' | 'width') {
    const sourceExtent = TABLE_DIMENSIONS_MM[source.tableSize][dimension];
    const targetExtent = TABLE_DIMENSIONS_MM[target.tableSize][dimension];
    const lowerGap = Math.min(...values) - sourceRadius;
    const upperGap = sourceExtent - Math.max(...values) - sourceRadius;
    const sourceCenter = (lowerGap + sourceExtent - upperGap) / 2;
    const halfSize = (sourceCenter - lowerGap) * radiusRatio;
    let center = (sourceCenter * targetExtent) / sourceExtent;
    if (Math.min(lowerGap, center - halfSize) < TOUCHING_GAP_MM) {
      center = lowerGap + halfSize;
    } else if (
      Math.min(upperGap, targetExtent - center - halfSize) < TOUCHING_GAP_MM
    ) {
      center = targetExtent - upperGap - halfSize;
    }
    return values.map(value => center + (value - sourceCenter) * radiusRatio);
  }

  const xValues = scaleAxis(
    cluster.map(({x}) => x),
    'length',
  );
  const yValues = scaleAxis(
    cluster.map(({y}) => y),
    'width',
  );
  return cluster.map(({id}, index) => ({
    id,
    x: xValues[index],
    y: yValues[index],
  }));
}

function areClustersInContact(
  [first, second]: BallPosition[][],
  game: Game,
): boolean {
  const contactDistance = 2 * BALL_RADIUS_MM[game] + TOUCHING_GAP_MM;
  return first.some(ball =>
    second.some(other => getDistance(ball, other) < contactDistance),
  );
}

/**
 * The balls of `layout` at the same diamond coordinates in the `target` setup. Balls that touch
 * before or after scaling move as one cluster, so scaling neither breaks nor creates a contact.
 */
export function scaleBalls(
  layout: TableLayout,
  target: TableSetup,
): BallPosition[] {
  const toTarget = (cluster: BallPosition[]) =>
    scaleCluster(cluster, layout, target);

  function mergeClusters(clusters: BallPosition[][]): BallPosition[][] {
    const contactPair = getPairs(clusters).find(
      pair =>
        areClustersInContact(pair, layout.game) ||
        areClustersInContact(pair.map(toTarget), target.game),
    );
    return contactPair
      ? mergeClusters([
          contactPair.flat(),
          ...clusters.filter(cluster => !contactPair.includes(cluster)),
        ])
      : clusters;
  }

  const scaledBalls = mergeClusters(layout.balls.map(ball => [ball])).flatMap(
    toTarget,
  );
  return layout.balls.map(({id}) => getBall(scaledBalls, id));
}

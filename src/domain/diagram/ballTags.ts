import type {BallId, BallPosition, Point} from '@/engine/table/types';
import {clampBox, doBoxesOverlap, getAreaBox, type Box} from './box';
import {toScreenPoint, type Size, type Viewport} from './geometry';

/** Between a ball and its tag. It includes the ring around a highlighted ball. */
const TAG_GAP_POINTS = 6;

/** Offsets of a tag in order of preference, in units of the distance at which it adjoins the ball. */
const TAG_OFFSETS = [
  {x: 0, y: 1},
  {x: 0, y: -1},
  {x: 1, y: 0},
  {x: -1, y: 0},
  {x: 0.6, y: 1},
  {x: -0.6, y: 1},
  {x: 0.6, y: -1},
  {x: -0.6, y: -1},
];

/** The first tag is also shown for a ball that is enclosed by others. */
const FIRST_TAG_OFFSETS = [...TAG_OFFSETS, {x: 0, y: 2}, {x: 0, y: -2}];

interface TagRequest {
  balls: readonly BallPosition[];
  ballRadiusMm: number;
  taggedBallIds: readonly BallId[];
  tagSize: Size;
  /** The part of the area that a control covers. */
  coveredBox?: Box;
}

/**
 * The screen position of a tag adjacent to each tagged ball. A ball has no entry when it is outside
 * the area, or when every adjacent position overlaps a ball, an earlier tag or `coveredBox`.
 */
export function positionBallTags(
  {balls, ballRadiusMm, taggedBallIds, tagSize, coveredBox}: TagRequest,
  viewport: Viewport,
): Partial<Record<BallId, Point>> {
  'worklet';
  const diameter = 2 * ballRadiusMm * viewport.scale;
  const distanceX = (diameter + tagSize.width) / 2 + TAG_GAP_POINTS;
  const distanceY = (diameter + tagSize.height) / 2 + TAG_GAP_POINTS;
  const obstacles: Box[] = balls.map(ball => ({
    ...toScreenPoint(ball, viewport),
    width: diameter,
    height: diameter,
  }));
  if (coveredBox) {
    obstacles.push(coveredBox);
  }
  const tagCenters: Partial<Record<BallId, Point>> = {};
  taggedBallIds.forEach((id, tagIndex) => {
    const ballBox = obstacles[balls.findIndex(ball => ball.id === id)];
    if (!ballBox || !doBoxesOverlap(ballBox, getAreaBox(viewport.area))) {
      return;
    }
    const offsets = tagIndex === 0 ? FIRST_TAG_OFFSETS : TAG_OFFSETS;
    const tagBox = offsets
      .map(({x, y}) =>
        clampBox(
          {
            x: ballBox.x + x * distanceX,
            y: ballBox.y + y * distanceY,
            ...tagSize,
          },
          viewport.area,
        ),
      )
      .find(
        box =>
          !obstacles.some(obstacle =>
            doBoxesOverlap(box, obstacle, TAG_GAP_POINTS / 2),
          ),
      );
    if (tagBox) {
      obstacles.push(tagBox);
      tagCenters[id] = {x: tagBox.x, y: tagBox.y};
    }
  });
  return tagCenters;
}

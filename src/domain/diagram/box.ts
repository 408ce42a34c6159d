import {clampValue} from '@/engine/table/clampValue';
import type {Point} from '@/engine/table/types';
import {toScreenPoint, type Size, type Viewport} from './geometry';

/** A rectangle in screen coordinates. `x` and `y` are its centre. */
export interface Box extends Point, Size {}

/** Several times faster than spreading the two, which matters in label layout. */
export function createBox({x, y}: Point, {width, height}: Size): Box {
  'worklet';
  return {x, y, width, height};
}

export function getAreaBox({width, height}: Size): Box {
  'worklet';
  return {x: width / 2, y: height / 2, width, height};
}

/** The rectangle `marginMm` outside the cushion noses. */
export function getTableBox(viewport: Viewport, marginMm: number): Box {
  'worklet';
  const corner = toScreenPoint({x: -marginMm, y: -marginMm}, viewport);
  return {
    x: viewport.centerX,
    y: viewport.centerY,
    width: 2 * Math.abs(corner.x - viewport.centerX),
    height: 2 * Math.abs(corner.y - viewport.centerY),
  };
}

/** Boxes that are less than `minGap` apart count as overlapping. */
export function doBoxesOverlap(first: Box, second: Box, minGap = 0): boolean {
  'worklet';
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + minGap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + minGap
  );
}

export function isBoxInside(box: Box, bounds: Box): boolean {
  'worklet';
  return (
    Math.abs(box.x - bounds.x) <= (bounds.width - box.width) / 2 &&
    Math.abs(box.y - bounds.y) <= (bounds.height - box.height) / 2
  );
}

/** `box` translated by the shortest distance that puts it inside `area`. */
export function clampBox(box: Box, area: Size): Box {
  'worklet';
  return {
    ...box,
    x: clampValue(box.x, box.width / 2, area.width - box.width / 2),
    y: clampValue(box.y, box.height / 2, area.height - box.height / 2),
  };
}

import {
  createInstruction,
  type Instruction,
} from '@/engine/notation/instruction';
import {getPlainScale, type RailScale} from '@/engine/notation/railScale';
import {
  describeInstruction,
  type DescribedShot,
} from '@/engine/skill/describeInstruction';
import type {TableLayout} from '@/engine/table/types';
import {countAimSteps} from './aimSteps';

export function areInstructionsEqual(
  first: Instruction,
  second: Instruction,
): boolean {
  return (
    countAimSteps(first.aim, second.aim) === 0 &&
    first.tipX === second.tipX &&
    first.tipY === second.tipY &&
    first.speed === second.speed
  );
}

/** Five-and-half numbers are omitted when they would label the aim with a second number. */
function applyRailScale(
  describedShot: DescribedShot,
  railScale: RailScale,
): DescribedShot {
  const {originCushion, isFiveAndHalf} = describedShot.railScale!;
  return originCushion === railScale.originCushion &&
    isFiveAndHalf === railScale.isFiveAndHalf
    ? describedShot
    : {...describedShot, railScale, diamonds: undefined};
}

/**
 * `previousShot` with `change` applied, or `previousShot` itself if nothing changes. A rail keeps its scale
 * whatever the new route, so that its numbers are continuous during an adjustment.
 */
export function adjustShot(
  layout: TableLayout,
  previousShot: DescribedShot,
  change: Partial<Instruction>,
): DescribedShot {
  const instruction = {
    ...createInstruction(previousShot.aim, previousShot),
    ...change,
  };
  if (areInstructionsEqual(instruction, previousShot)) {
    return previousShot;
  }
  const {aim} = instruction;
  const describedShot = describeInstruction(
    layout,
    previousShot.profile,
    instruction,
  );
  if (aim.kind === 'ball') {
    return describedShot;
  }
  const isSameRail = countAimSteps(previousShot.aim, aim) !== undefined;
  return applyRailScale(
    describedShot,
    isSameRail ? previousShot.railScale! : getPlainScale(layout, aim),
  );
}

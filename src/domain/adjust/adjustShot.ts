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

/** Five-and-half numbers are omitted when they would give the aim a second number. */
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
 * `previous` with `change` applied, or `previous` itself if nothing changes. A rail keeps its scale
 * whatever the new route, so that its numbers are continuous during an adjustment.
 */
export function adjustShot(
  layout: TableLayout,
  previous: DescribedShot,
  change: Partial<Instruction>,
): DescribedShot {
  const instruction = {...createInstruction(previous.aim, previous), ...change};
  if (areInstructionsEqual(instruction, previous)) {
    return previous;
  }
  const {aim} = instruction;
  const describedShot = describeInstruction(
    layout,
    previous.profile,
    instruction,
  );
  if (aim.kind === 'ball') {
    return describedShot;
  }
  const isSameRail = countAimSteps(previous.aim, aim) !== undefined;
  return applyRailScale(
    describedShot,
    isSameRail ? previous.railScale! : getPlainScale(layout, aim),
  );
}

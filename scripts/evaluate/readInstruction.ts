import type {PlayerLayout} from '@/domain/layout';
import {createShot} from '@/engine/notation/cueAction';
import {getRollDiamonds} from '@/engine/notation/rollDistance';
import type {Shot} from '@/engine/physics/types';
import type {DescribedShot} from '@/engine/skill/describeInstruction';
import {
  BALL_RADIUS_MM,
  DIAMOND_OFFSET_MM,
  getDistance,
  TABLE_DIMENSIONS_MM,
} from '@/engine/table/dimensions';
import {
  DEGREES_PER_RADIAN,
  getBall,
  getBearingDegrees,
} from '@/engine/table/geometry';
import type {CushionName, Point, TableLayout} from '@/engine/table/types';
import {getBallName} from '@/i18n/advice/ballName';
import {getInstructionParts} from '@/i18n/advice/instructionText';
import type {Language} from '@/i18n/languages';
import {createTranslator} from '@/i18n/translator';

function readNumber(text: string, pattern = /([\d.]+)/): number {
  return Number(text.match(pattern)?.[1] ?? 0);
}

function readThickness(text: string): number {
  const [, numerator, denominator] = text.match(/(\d)\/(\d)/) ?? [];
  const isThin = /thin|얇게|mỏng/.test(text);
  if (numerator) {
    const stepCount = Number(/thick|두껍게|dày/.test(text)) - Number(isThin);
    return Number(numerator) / Number(denominator) + stepCount / 24;
  }
  return isThin ? 1 / 24 : /nearly|거의|gần/.test(text) ? 23 / 24 : 1;
}

function readBallDirection(
  {game, balls}: TableLayout,
  ball: Point,
  text: string,
): number {
  const cueBall = getBall(balls, 'cue');
  const offset =
    (/left|왼쪽|trái/.test(text) ? 2 : -2) *
    BALL_RADIUS_MM[game] *
    (1 - readThickness(text));
  return (
    getBearingDegrees(cueBall, ball) +
    DEGREES_PER_RADIAN * Math.asin(offset / getDistance(cueBall, ball))
  );
}

function readRailDirection(
  {tableSize, balls}: TableLayout,
  cushion: CushionName,
  originCushion: CushionName,
  text: string,
): number {
  const {length, width} = TABLE_DIMENSIONS_MM[tableSize];
  const number =
    readNumber(text, /\u00a0([\d.]+)/) *
    (/corner|코너|góc/.test(text) ? -1 : 1);
  const isFirstRail = /first rail|1쿠션수|điểm ngắm/.test(text);
  const distance =
    ((isFirstRail && number > 50 ? 25 + number / 2 : number) * length) / 80;
  const position = {
    left: distance,
    bottom: distance,
    right: length - distance,
    top: width - distance,
  }[originCushion];
  const target = {
    left: {x: -DIAMOND_OFFSET_MM, y: position},
    right: {x: length + DIAMOND_OFFSET_MM, y: position},
    bottom: {x: position, y: -DIAMOND_OFFSET_MM},
    top: {x: position, y: width + DIAMOND_OFFSET_MM},
  }[cushion];
  return getBearingDegrees(getBall(balls, 'cue'), target);
}

function readTip(text: string) {
  const hour = readNumber(text, /(\d+)\s?(?:시|giờ)/);
  if (!hour) {
    const readOffset = (word: string) =>
      readNumber(text, new RegExp(`${word}\\s([\\d.]+)`));
    return {
      tipX: readOffset('right') - readOffset('left'),
      tipY: readOffset('upper') - readOffset('lower'),
    };
  }
  const angle = ((hour + (/반|rưỡi/.test(text) ? 0.5 : 0)) * Math.PI) / 6;
  const radius = readNumber(text, /([\d.]+)\s?(?:팁|tip)/) / 1.5;
  const [tipX, tipY] = [Math.sin(angle), Math.cos(angle)].map(component =>
    Number((radius * component).toFixed(12)),
  );
  return {tipX, tipY};
}

/**
 * Parses the printed instruction into a shot. Only the rail and the end from which its scale
 * is drawn come from `describedShot` itself.
 */
export function readPrintedShot(
  tableLayout: TableLayout,
  describedShot: DescribedShot,
  language: Language,
): Shot {
  const t = createTranslator(language);
  const layout: PlayerLayout = {...tableLayout, cueColor: 'white'};
  const {aim, railScale, profile, shot} = describedShot;
  const [hitText, tipText, , speedText] = getInstructionParts(
    t,
    layout,
    describedShot,
  );
  const tip = readTip(tipText);

  function readSpeed(): number {
    const number = readNumber(speedText);
    const getError = (speed: number) =>
      Math.abs(getRollDiamonds(layout, profile, {...tip, speed}) - number);
    if (/rolls|구르는|lăn/.test(speedText)) {
      return getError(0.25) < getError(0.5) ? 0.25 : 0.5;
    }
    return number;
  }

  function readDirection(): number {
    if (aim.kind === 'rail') {
      return readRailDirection(
        layout,
        aim.cushion,
        railScale!.originCushion,
        hitText,
      );
    }
    const ball = layout.balls.find(({id}) =>
      hitText.includes(getBallName(t, layout, id, shot)),
    )!;
    return readBallDirection(
      layout,
      ball,
      hitText.replace(getBallName(t, layout, ball.id, shot), ''),
    );
  }

  return createShot(readDirection(), {...tip, speed: readSpeed()});
}

import fc from 'fast-check';
import {getEdgeNumbers} from '@/engine/table/edgeNumbers';
import {BALL_IDS} from '@/engine/table/types';
import {getPairs} from '../../placement/separateBalls';
import {positionBallTags} from '../ballTags';
import {doBoxesOverlap} from '../box';
import {
  getRulerLabelCenter,
  RULER_LABEL_SIZE_POINTS,
  RULER_LABELS,
  RULER_PADDING_POINTS,
} from '../edgeRuler';
import {fitViewport, toScreenPoint, toTablePoint} from '../geometry';
import {
  centerOnPoint,
  getMiniMapBox,
  panIntoView,
  getZoomedViewport,
} from '../zoom';

function getVisibleLabels(viewport) {
  return RULER_LABELS.flatMap(label => {
    const center = getRulerLabelCenter(label, viewport);
    return center ? {...label, ...center, ...RULER_LABEL_SIZE_POINTS} : [];
  });
}

describe.each(['upright', 'sideways'])('the %s edge ruler', orientation => {
  function createFrame(longSide, padding) {
    const shortSide = Math.round(0.55 * longSide);
    const area =
      orientation === 'upright'
        ? {width: shortSide, height: longSide}
        : {width: longSide, height: shortSide};
    return {padding, fitted: fitViewport('large', orientation, area, padding)};
  }
  const getRailNumbers = ({fitted}, expectedRail) =>
    getVisibleLabels(fitted)
      .filter(({rail}) => rail === expectedRail)
      .map(({edgeNumber}) => edgeNumber);

  test('labels every diamond, and the opposite rail only if it has padding', () => {
    expect(getVisibleLabels(createFrame(300, 18).fitted)).toHaveLength(23);
    const frame = createFrame(300, RULER_PADDING_POINTS);
    expect(getVisibleLabels(frame.fitted)).toHaveLength(14);
    expect(getRailNumbers(frame, 'oppositeLong')).toEqual([]);
  });

  test('omits every second label of a small table', () => {
    const topRail = orientation === 'upright' ? 'short' : 'long';
    expect(getRailNumbers(createFrame(180, 18), topRail).slice(0, 3)).toEqual([
      0, 20, 40,
    ]);
  });

  test('aligns labels with their edge numbers and never overlaps them, at any size and zoom', () => {
    const zoomArbitrary = fc.record({
      factor: fc.constantFrom(1, 1.1, 1.5, 3, 6),
      panX: fc.integer({min: -300, max: 300}),
      panY: fc.integer({min: -300, max: 300}),
    });
    fc.assert(
      fc.property(
        fc.integer({min: 100, max: 900}),
        fc.constantFrom(0, 9, 18, RULER_PADDING_POINTS),
        zoomArbitrary,
        (longSide, padding, zoom) => {
          const viewport = getZoomedViewport(
            createFrame(longSide, padding),
            zoom,
          );
          const labels = getVisibleLabels(viewport);
          expect(
            getPairs(labels).filter(pair => doBoxesOverlap(...pair, -0.01)),
          ).toEqual([]);
          for (const label of labels) {
            const {long, short} = getEdgeNumbers(
              toTablePoint(label, viewport),
              viewport.table,
            );
            expect(label.rail === 'short' ? short : long).toBeCloseTo(
              label.edgeNumber,
            );
          }
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});

describe.each([1, 6])('ball tags at %i×', factor => {
  const tagSize = {width: 86, height: 16};
  const frame = {
    padding: 0,
    fitted: fitViewport('large', 'upright', {width: 196, height: 340}),
  };
  const viewport = getZoomedViewport(
    frame,
    centerOnPoint(frame, factor, {x: 100, y: 100}),
  );
  const balls = [
    [40, 40],
    [110, 60],
    [70, 130],
    [2700, 1300],
  ].map(([x, y], index) => ({id: BALL_IDS[index], x, y}));
  const tagCenters = positionBallTags(
    {balls, ballRadiusMm: 32.75, taggedBallIds: BALL_IDS, tagSize},
    viewport,
  );

  test('adjoin their balls in a cluster, and overlap no ball or tag', () => {
    const diameter = 65.5 * viewport.scale;
    const ballBoxes = balls.map(ball => ({
      ...toScreenPoint(ball, viewport),
      width: diameter,
      height: diameter,
    }));
    const tagBoxes = Object.entries(tagCenters).map(([id, center]) => ({
      id,
      ...center,
      ...tagSize,
    }));
    expect(tagCenters.cue).toBeDefined();
    for (const tagBox of tagBoxes) {
      // The cue ball is enclosed by two balls and the corner.
      const maxGap = tagBox.id === 'cue' ? diameter + 20 : 7;
      expect(
        doBoxesOverlap(tagBox, ballBoxes[BALL_IDS.indexOf(tagBox.id)], maxGap),
      ).toBe(true);
    }
    expect(
      getPairs([...tagBoxes, ...ballBoxes]).filter(pair =>
        doBoxesOverlap(...pair),
      ),
    ).toEqual([]);
  });

  test('include an isolated ball only while it is in the area', () => {
    expect('red2' in tagCenters).toBe(factor === 1);
  });
});

test.each([1.5, 3, 6])(
  'a ball panned into view at %s× has a tag outside the mini-map',
  factor => {
    const tagSize = {width: 86, height: 16};
    const fitted = fitViewport('large', 'upright', {width: 196, height: 340});
    const frame = {padding: 0, fitted};
    const coveredBox = getMiniMapBox(fitted);
    for (const position of [
      {x: 31, y: 31},
      {x: 710, y: 527},
    ]) {
      const zoom = panIntoView(
        frame,
        centerOnPoint(frame, factor, {x: 2840, y: 1420}),
        position,
        30.75 * fitted.scale * factor + 26,
      );
      const {cue} = positionBallTags(
        {
          balls: [{id: 'cue', ...position}],
          ballRadiusMm: 30.75,
          taggedBallIds: ['cue'],
          tagSize,
          coveredBox,
        },
        getZoomedViewport(frame, zoom),
      );
      expect(cue).toBeDefined();
      expect(doBoxesOverlap({...cue, ...tagSize}, coveredBox)).toBe(false);
    }
  },
);

import {generateRequests} from '../../analysis/__tests__/analysisFixtures';
import {analyzeLayout} from '../../analysis/analyzeLayout';
import {getAimNumber} from '../../notation/railScale';
import {describeInstruction, isScoring} from '../../skill/describeInstruction';
import {findScoringWindow} from '../scoringWindow';

describe.each(generateRequests(2, 12))('generated layout %#', request => {
  const {layout, profile} = request;
  let entries;
  beforeAll(() => {
    entries = analyzeLayout(request).paths.map(path => ({
      path,
      ends: findScoringWindow(layout, path),
    }));
  });

  test('both ends score and no miss does', () => {
    for (const {path, ends} of entries) {
      expect(
        ends.map(({aim}) =>
          isScoring(describeInstruction(layout, profile, {...path, aim})),
        ),
      ).toEqual([true, true]);
    }
    const misses = entries.flatMap(({ends}) =>
      ends.flatMap(({miss}) => miss ?? []),
    );
    expect(misses.length).toBeGreaterThan(1.5 * entries.length);
    expect(misses.filter(isScoring)).toEqual([]);
  });

  test("the ends ascend around the path's aim, on one rail or ball", () => {
    for (const {path, ends} of entries) {
      const aims = [ends[0].aim, path.aim, ends[1].aim];
      const values = aims.map(aim =>
        aim.kind === 'rail'
          ? getAimNumber(aim, path.railScale)
          : path.side === 'left'
            ? 0 - aim.offset
            : aim.offset,
      );
      expect(values).toEqual(
        values.toSorted((first, second) => first - second),
      );
      expect(new Set(aims.map(aim => aim.cushion ?? aim.ballId)).size).toBe(1);
    }
  });
});

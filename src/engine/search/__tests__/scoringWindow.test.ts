import {generateRequests} from '../../analysis/__tests__/analysisFixtures';
import {analyzeLayout} from '../../analysis/analyzeLayout';
import {simulateShot} from '../../physics/simulateShot';
import {isScoringShot} from '../../rules/scoring';
import {findScoringWindow} from '../scoringWindow';

describe.each(generateRequests(1, 12))('$layout.game', request => {
  const {layout} = request;
  const isScoring = ({shot}) =>
    isScoringShot(layout.game, simulateShot(layout, shot).contacts);
  let windows;
  beforeAll(() => {
    windows = analyzeLayout(request)
      .paths.slice(0, 15)
      .map(path => ({path, ...findScoringWindow(layout, path)}));
  });

  test('both edges score and both misses do not', () => {
    for (const {edges, misses} of windows) {
      expect([...edges, ...misses].map(isScoring)).toEqual([
        true,
        true,
        false,
        false,
      ]);
    }
  });

  test("thickness rises from the thin miss through the path's own to the thick miss", () => {
    const {path, edges, misses} = windows.find(
      window => window.path.side !== 'none',
    );
    const thicknesses = [misses[0], edges[0], path, edges[1], misses[1]].map(
      ({thickness}) => thickness,
    );
    expect(thicknesses).toEqual(
      thicknesses.toSorted((first, second) => first - second),
    );
    expect(edges[0].side).toBe(path.side);
  });

  test("a bank's edges lie either side of its aim point", () => {
    const {path, edges} = windows.find(window => window.path.side === 'none');
    expect(edges[0].aimPoint.edgeNumber).toBeLessThan(path.aimPoint.edgeNumber);
    expect(edges[1].aimPoint.edgeNumber).toBeGreaterThan(
      path.aimPoint.edgeNumber,
    );
  });

  test('a shot that does not score has no window', () => {
    const [{path, misses}] = windows;
    expect(
      findScoringWindow(layout, {...path, shot: misses[0].shot}),
    ).toBeUndefined();
  });
});

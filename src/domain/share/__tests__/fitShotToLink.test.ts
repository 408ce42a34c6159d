import {analyzeLayout} from '@/engine';
import {fitShotToLink} from '../fitShotToLink';
import {replaySharedShot} from '../replaySharedShot';
import {decodeShareCode, encodeShareCode} from '../shareCode';

// Rounding shifts the cue ball and the near red against each other by almost 1 mm.
const layout = {
  game: '3cushion',
  tableSize: 'large',
  cueColor: 'white',
  balls: [
    {id: 'cue', x: 900, y: 500.49},
    {id: 'obj1', x: 1050, y: 520.51},
    {id: 'obj2', x: 2400, y: 1200},
  ],
};

function isRouteKept(path, shot) {
  const decoded = decodeShareCode(
    encodeShareCode({layout, path: {shot, rank: path.rank}}),
  );
  const notation = replaySharedShot(
    decoded.layout,
    decoded.path.shot,
  )?.notation;
  return (
    notation?.cushions.join() === path.cushions.join() &&
    (path.aimPoint || Math.abs(notation.thickness - path.thickness) < 0.005)
  );
}

test("the recipient gets the sender's cushions and thickness although the balls are rounded", () => {
  const {paths} = analyzeLayout({layout, handicap: 20});
  const exactCount = paths.filter(path => isRouteKept(path, path.shot)).length;
  const fittedCount = paths.filter(path =>
    isRouteKept(path, fitShotToLink(layout, path)),
  ).length;
  expect(fittedCount).toBeGreaterThan(exactCount);
  // A shot that only grazes its second ball can have no counterpart on the rounded layout.
  expect(fittedCount / paths.length).toBeGreaterThan(0.85);
});

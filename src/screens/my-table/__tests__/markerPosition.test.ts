import {getMarkerNumber, moveMarker} from '../markerPosition';

const SETUP = {game: '3cushion', tableSize: 'large'};

test.each([
  [{cushion: 'bottom', x: 100, y: 30.75}, 'y', 79],
  [{cushion: 'left', x: 30.75, y: 100}, 'x', 39],
])(
  '%j moves along its cushion and stops at the corners',
  (marker, fixedAxis, maxNumber) => {
    const movedMarkers = [-20, 12.5, 200].map(edgeNumber =>
      moveMarker(SETUP, marker, edgeNumber),
    );
    expect(movedMarkers.map(point => getMarkerNumber(SETUP, point))).toEqual([
      1,
      12.5,
      maxNumber,
    ]);
    expect(movedMarkers.map(point => point[fixedAxis])).toEqual(
      Array(3).fill(30.75),
    );
  },
);

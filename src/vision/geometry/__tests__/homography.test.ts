import fc from 'fast-check';
import {getDistance} from '@/engine/table/dimensions';
import {createHomography, projectPoint, unprojectPoint} from '../homography';

const rectangle = [
  {x: -50, y: -60},
  {x: 2890, y: -60},
  {x: 2890, y: 1420},
  {x: -50, y: 1420},
];

test('maps a rectangle to any convex quadrilateral and back', () => {
  const shift = fc.integer({min: -80, max: 80});
  const shifts = fc.array(fc.tuple(shift, shift), {minLength: 4, maxLength: 4});
  fc.assert(
    fc.property(shifts, cornerShifts => {
      const quadrilateral = rectangle.map(({x, y}, index) => ({
        x: x / 4 + cornerShifts[index][0],
        y: y / 4 + cornerShifts[index][1],
      }));
      const homography = createHomography(
        rectangle[0],
        rectangle[2],
        quadrilateral,
      );
      rectangle.forEach((corner, index) => {
        expect(
          getDistance(projectPoint(homography, corner), quadrilateral[index]),
        ).toBeCloseTo(0);
        expect(
          getDistance(unprojectPoint(homography, quadrilateral[index]), corner),
        ).toBeCloseTo(0);
      });
    }),
    {seed: 1},
  );
});

import {createTranslator} from '@/i18n/translator';
import {describeComparison} from '../describeComparison';

const t = createTranslator('en');

test.each([
  [0, 0, 0, 'Runs the same length; Takes the same spin'],
  [-2, -1, 0, 'Runs about half a diamond short; Takes less spin'],
  [4, 1, -1, 'Runs about 1 diamond long; Takes more spin; Has slower cushions'],
  [
    -6,
    0,
    1,
    'Runs about 1.5 diamonds short; Takes the same spin; Has livelier cushions',
  ],
])(
  'describes length %i, spin %i and rebound %i',
  (lengthQuarterCount, spinSign, reboundSign, expected) => {
    const sentences = describeComparison(t, {
      lengthQuarterCount,
      spinSign,
      reboundSign,
    });
    expect(sentences.join('; ').replaceAll('\u00a0', ' ')).toBe(expected);
  },
);

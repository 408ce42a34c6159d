import {attachSeparators, joinKoreanWords} from '../advice/lineBreaks';

test('a Korean word and its number are joined, and other text is unchanged', () => {
  expect(
    joinKoreanWords('2시 1.5팁 · 끌어치기').replaceAll('\u2060', '+'),
  ).toBe('2+시 1.5+팁 · 끌+어+치+기');
  expect(joinKoreanWords('2 giờ, 3 tip')).toBe('2 giờ, 3 tip');
});

test('a separator cannot start a line', () => {
  expect(attachSeparators('firm · speed')).toBe('firm\u00a0· speed');
});

import {parseWholeNumber} from '../parseWholeNumber';

test.each([
  ['20', 20],
  [' 20 ', 20],
  ['２０', 20],
  ['\u3000２0\u00a0', 20],
  ['007', 7],
  ['0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each(['', ' ', '2 0', '2.5', '1,000', '-3', '1e2', '0x10', 'ten'])(
  'rejects %j',
  text => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);

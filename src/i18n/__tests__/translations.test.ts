import {en} from '../en';
import {ko} from '../ko';
import {resolveLanguage} from '../languages';
import {vi} from '../vi';

/** Each language chooses one of several notations here. */
const NOTATION_KEY = 'advice.tip.position';

function getPlaceholdersByKey(
  node: object | string,
  key = '',
): [string, string[]][] {
  if (typeof node === 'string') {
    return key === NOTATION_KEY || key.endsWith('.one')
      ? []
      : [[key, [...new Set(node.match(/%\{\w+\}/g))].sort()]];
  }
  return Object.entries(node).flatMap(([name, child]) =>
    getPlaceholdersByKey(child, key ? `${key}.${name}` : name),
  );
}

test.each(Object.entries({ko, vi}))(
  '%s has the keys and placeholders of English',
  (_, translations) => {
    expect(Object.fromEntries(getPlaceholdersByKey(translations))).toEqual(
      Object.fromEntries(getPlaceholdersByKey(en)),
    );
  },
);

test.each([
  [['ko-KR', 'en-US'], 'ko'],
  [['vi'], 'vi'],
  [['fr-FR', 'VI-vn'], 'vi'],
  [['kok-IN', 'tr-TR'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

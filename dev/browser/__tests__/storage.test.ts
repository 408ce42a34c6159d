import {browserStorage} from '../storage';

test('a write that exceeds the quota changes no key', async () => {
  globalThis.localStorage = Object.create({
    setItem(key, value) {
      if (value === 'too large') {
        throw new Error('Quota exceeded');
      }
      this[key] = value;
    },
    removeItem(key) {
      delete this[key];
    },
  });
  await browserStorage.setMany({first: 'old', last: 'old'});

  await expect(
    browserStorage.setMany({first: 'new', added: 'new', last: 'too large'}),
  ).rejects.toThrow('Quota exceeded');
  expect({...localStorage}).toEqual({first: 'old', last: 'old'});
});

import type {Page} from '@playwright/test';
import {openApp} from './support/app';
import {getButton, pressButtons} from './support/locators';
import {saveTableLayout} from './support/practice';
import {createStoredRecords} from './support/storedState';
import {createLayout} from './support/table';
import {expect, test} from './support/test';

const LAYOUTS_KEY = 'caromline.layouts';
const STORED_LAYOUT = {
  id: 'stored',
  name: 'Earlier',
  layout: {
    ...createLayout([355, 355], [1420, 710], [2130, 1065]),
    cueColor: 'white',
  },
  source: 'manual',
  createdAt: '2027-01-01T00:00:00.000Z',
};
// The valid record must load despite the invalid one.
const ENTRIES = createStoredRecords({
  layouts: [{id: 'invalid'}, STORED_LAYOUT],
});

function readLayoutsKey(page: Page) {
  return page.evaluate(key => localStorage[key], LAYOUTS_KEY);
}

/** Makes a localStorage method throw for the layouts key, across reloads, until `clearFault`. */
function injectFault(page: Page, methodName: 'getItem' | 'setItem') {
  return page.addInitScript(
    ([name, faultyKey]) => {
      const method = Storage.prototype[name];
      Storage.prototype[name] = function (key, value) {
        if (key === faultyKey && !sessionStorage.isFaultCleared) {
          throw new Error('Injected fault');
        }
        return method.call(this, key, value);
      };
    },
    [methodName, LAYOUTS_KEY],
  );
}

function clearFault(page: Page) {
  return page.evaluate(() => sessionStorage.setItem('isFaultCleared', 'true'));
}

function expectLayoutNames(page: Page, names: string[]) {
  return expect(getButton(page, /3-Cushion · Large/)).toContainText(names);
}

for (const [fault, text, message] of [
  ['corrupt JSON', '{"version":1,"rec', "Couldn't read some saved data"],
  ['a newer format version', '{"version":3}', 'saved by a newer Caromline'],
]) {
  test(`${fault} is not overwritten, and later changes are merged once the key is readable`, async ({
    page,
  }) => {
    await Promise.all([
      openApp(page, {entries: {[LAYOUTS_KEY]: text}}),
      page.getByText(message).waitFor(),
    ]);
    await saveTableLayout(page, 'Meanwhile');
    expect(await readLayoutsKey(page)).toBe(text);

    await page.evaluate(
      entries => Object.assign(localStorage, entries),
      ENTRIES,
    );
    await page.reload();
    await pressButtons(page, 'Menu', 'My layouts');
    await expectLayoutNames(page, ['Meanwhile', 'Earlier']);
  });
}

test('a rejected read falls back to defaults, and is merged without a restart once it succeeds', async ({
  page,
}) => {
  await page.clock.install();
  await injectFault(page, 'getItem');
  await Promise.all([
    openApp(page, {entries: ENTRIES}),
    page.getByText("Couldn't read some saved data").waitFor(),
  ]);
  await saveTableLayout(page, 'Meanwhile');
  await pressButtons(page, 'Menu', 'My layouts');
  await expect(getButton(page, /^Delete/)).toHaveCount(1);
  expect(await readLayoutsKey(page)).toBe(ENTRIES[LAYOUTS_KEY]);

  await clearFault(page);
  await page.clock.fastForward('02:00');
  await expectLayoutNames(page, ['Meanwhile', 'Earlier']);
  expect(await readLayoutsKey(page)).toContain('{"id":"invalid"}');
});

test('a failed write shows a message, keeps the value and is retried', async ({
  page,
}) => {
  await page.clock.install();
  await injectFault(page, 'setItem');
  await openApp(page, {entries: ENTRIES});
  await saveTableLayout(page, 'Unwritten');
  await expect(page.getByText("Couldn't save to this device")).toBeVisible();
  await pressButtons(page, 'Menu', 'My layouts');
  await expectLayoutNames(page, ['Unwritten', 'Earlier']);
  expect(await readLayoutsKey(page)).toBe(ENTRIES[LAYOUTS_KEY]);

  await clearFault(page);
  await page.clock.fastForward('00:03');
  await expect.poll(() => readLayoutsKey(page)).toContain('Unwritten');
});

import type {Page} from '@playwright/test';
import {source as axeSource} from 'axe-core';
import {createTranslator} from '@/i18n/translator';
import {openApp} from './support/app';
import {createScreenSequence} from './support/screenSequence';
import {expect, test} from './support/test';

function findSeriousViolations(page: Page) {
  return page.evaluate(async () => {
    const {violations} = await globalThis.axe.run({
      resultTypes: ['violations'],
    });
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  });
}

/** Text that is cut off or leaves the screen, and controls smaller than 44 pt. */
function findLayoutFaults(page: Page) {
  return page.evaluate(() => {
    const findDisplayed = selector =>
      [...document.querySelectorAll(selector)].filter(element =>
        element.checkVisibility(),
      );
    const clippedTexts = findDisplayed('[dir=auto]').filter(
      text =>
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 3 ||
        text.getBoundingClientRect().right > innerWidth,
    );
    const smallControls = findDisplayed(
      'button, [role=radio], [role=tab], [role=switch], [role=link], [role=slider]',
    ).filter(
      control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
    );
    return [...clippedTexts, ...smallControls].map(
      element => element.ariaLabel ?? element.textContent,
    );
  });
}

const CONFIGURATIONS = [
  {locale: 'en', contrast: 'no-preference'},
  {locale: 'ko', contrast: 'more'},
  {locale: 'vi', contrast: 'no-preference'},
] as const;

for (const {locale, contrast} of CONFIGURATIONS) {
  test.describe(`${locale}, contrast ${contrast}`, () => {
    test.use({locale, viewport: {width: 320, height: 568}});

    test('every screen fits the smallest phone and has no serious accessibility fault', async ({
      page,
    }) => {
      await page.emulateMedia({contrast});
      await openApp(page);
      await page.evaluate(axeSource);
      const checkView = async (name: string) =>
        expect
          .soft(
            [
              ...(await findSeriousViolations(page)),
              ...(await findLayoutFaults(page)),
            ],
            name,
          )
          .toEqual([]);

      await checkView('Table');
      for (const {
        name,
        target,
        readyCondition,
        isNewView,
      } of createScreenSequence(page, createTranslator(locale))) {
        await target.click();
        if (isNewView) {
          await page.waitForFunction(readyCondition);
          await checkView(name);
        }
      }
    });
  });
}

import type {Locator, Page} from '@playwright/test';
import type {Translate, TranslationKey} from '@/i18n/translator';
import {getPathRows} from './app';
import {getButton} from './locators';

export interface ScreenStep {
  name: string;
  target: Locator;
  /** An expression that is true in the page once the step's content is all there. */
  readyCondition: string;
  /** Whether the step shows a screen or state that no earlier step has shown. */
  isNewView: boolean;
}

export function createDisplayCondition(selector: string): string {
  return `[...document.querySelectorAll(${JSON.stringify(selector)})].some(element => element.checkVisibility())`;
}

export const CONTENT_SHOWN = `!${createDisplayCondition('[aria-busy=true]')}`;
export const TABLE_SHOWN = createDisplayCondition('[data-testid=table]');
const RESULTS_SHOWN = `${createDisplayCondition('[data-testid=path-row]')} && ${TABLE_SHOWN} && !document.querySelector('[role=progressbar]')`;

/** The presses that lead from Table through every screen and sheet, and back. */
export function createScreenSequence(page: Page, t: Translate): ScreenStep[] {
  const createStep = (
    name: string,
    target: Locator | TranslationKey,
    readyCondition = CONTENT_SHOWN,
    isNewView = true,
  ) => ({
    name,
    target: typeof target === 'string' ? getButton(page, t(target)) : target,
    readyCondition,
    isNewView,
  });
  const createReturnStep = (name: string, key: TranslationKey) =>
    createStep(name, key, CONTENT_SHOWN, false);
  const back = createReturnStep('Back', 'common.back');
  const close = createReturnStep('Close a sheet', 'common.close');

  return [
    createStep('Game sheet', 'common.game.3cushion'),
    close,
    createStep(
      'Handicap sheet',
      getButton(page, t('table.handicap', {handicap: 15})),
    ),
    close,
    createStep('Save sheet', 'layouts.save'),
    createReturnStep('Save', 'common.save'),
    createStep('Results', 'common.analyse', RESULTS_SHOWN),
    createStep('Filter sheet', 'results.filter.title'),
    close,
    createStep('Share sheet', 'common.share'),
    close,
    createStep(
      'Path detail',
      getPathRows(page).getByRole('button').first(),
      `${TABLE_SHOWN} && ${createDisplayCondition('[role=slider]')}`,
    ),
    createStep('Misses', page.getByRole('switch')),
    createStep('Practice', 'playback.practice', TABLE_SHOWN),
    createReturnStep('Made', 'practice.made'),
    createReturnStep('Missed', 'practice.missed'),
    createReturnStep('End', 'practice.end'),
    back,
    back,
    createStep('Menu', 'table.menu'),
    createStep(
      'Daily',
      'settings.menu.daily',
      createDisplayCondition('[data-testid=ball-cue]'),
    ),
    back,
    createStep(
      'Drills',
      'settings.menu.drills',
      createDisplayCondition('[data-testid=cloth]'),
    ),
    createStep(
      'Drill problem',
      page.getByRole('button', {name: t('drills.problem', {index: 1})}).first(),
      TABLE_SHOWN,
    ),
    back,
    back,
    createStep('My practice', 'settings.menu.myPractice'),
    back,
    createStep('My layouts', 'settings.menu.myLayouts'),
    back,
    createStep('Find my handicap', 'settings.menu.findHandicap'),
    back,
    createStep('Settings', 'settings.menu.settings'),
    createStep('My table', getButton(page, RegExp(t('myTable.title')))),
    createStep('Test shot', 'myTable.introduction.start', TABLE_SHOWN),
    createStep('Markers', 'myTable.mark', TABLE_SHOWN),
    createReturnStep('Close My table', 'common.close'),
    back,
    createStep(
      'More games',
      'settings.menu.moreGames',
      createDisplayCondition('[role=link]'),
    ),
    back,
    createStep('About', 'settings.menu.about'),
    back,
    back,
    createStep('Photo', 'table.photo'),
    back,
  ];
}

import type {en} from '../en';

export const daily: typeof en.daily = {};

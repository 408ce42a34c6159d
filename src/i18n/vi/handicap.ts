import type {en} from '../en';

export const handicap: typeof en.handicap = {};

import type {en} from '../en';

export const advice: typeof en.advice = {};

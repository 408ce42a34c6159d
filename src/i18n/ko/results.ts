import type {en} from '../en';

export const results: typeof en.results = {};

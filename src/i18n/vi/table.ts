import type {en} from '../en';

export const table: typeof en.table = {};

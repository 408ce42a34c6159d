import type {en} from '../en';

export const layouts: typeof en.layouts = {};

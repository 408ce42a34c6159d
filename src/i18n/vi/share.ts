import type {en} from '../en';

export const share: typeof en.share = {};

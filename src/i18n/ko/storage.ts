import type {en} from '../en';

export const storage: typeof en.storage = {};

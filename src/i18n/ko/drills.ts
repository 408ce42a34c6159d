import type {en} from '../en';

export const drills: typeof en.drills = {};

import type {en} from '../en';

export const photo: typeof en.photo = {};

import type {en} from '../en';

export const playback: typeof en.playback = {};

import type {en} from '../en';

export const playback: typeof en.playback = {
  play: 'Phát',
  pause: 'Tạm dừng',
  replay: 'Phát lại',
  previousContact: 'Lần chạm trước',
  nextContact: 'Lần chạm sau',
  rate: 'Tốc độ phát',
  timeline: 'Diễn biến cú đánh',
  contactProgress: 'Lần chạm %{contact} trên %{contactCount}',
  misses: 'Khi trượt',
  practice: 'Tập đường bi này',
  tryMyself: 'Tự đánh thử',
  spin: 'Độ xoáy',
  roll: {
    follow: 'Culê',
    rolling: 'Lăn',
    stun: 'Dằn',
    draw: 'Trô',
    resting: 'Dừng',
  },
  sideSpin: {left: 'ép phê trái', none: 'không ép phê', right: 'ép phê phải'},
};

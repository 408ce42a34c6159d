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
  makeItScore: 'Sửa để ăn điểm',
  reset: 'Đặt lại',
  nextShot: 'Cú tiếp',
  previousPath: 'Đường bi trước',
  nextPath: 'Đường bi sau',
  trialPrompt: 'Chọn cú đánh rồi bấm Phát',
  firstContact: 'Chạm bi',
  adjust: {
    title: 'Chỉnh',
    open: 'Chỉnh %{name}: %{value}',
    aimLeft: 'Ngắm sang trái một nấc',
    aimRight: 'Ngắm sang phải một nấc',
    nextTarget: 'Ngắm bi hoặc băng khác',
    tipUp: 'Điểm chạm lên trên',
    tipDown: 'Điểm chạm xuống dưới',
    tipLeft: 'Điểm chạm sang trái',
    tipRight: 'Điểm chạm sang phải',
    slower: 'Nhẹ hơn',
    faster: 'Mạnh hơn',
  },
  hint: {
    hit: 'Độ dày là phần bi bị bi chủ che, mỗi nấc 1/24. Kéo trên bàn để ngắm chỗ khác.',
    hitWithSide:
      'Độ dày là phần bi bị bi chủ che. Khi có ép phê, đó là độ dày cần chạm, không phải điểm ngắm.',
    aim: 'Ngắm qua nút theo các số màu vàng. Kéo trên bàn để ngắm chỗ khác.',
    tip: 'Một tip bằng 1/6 khoảng từ tâm tới mép bi. Quá 3\u00a0tip thì trượt cơ.',
    speed: {
      one: 'Lực\u00a0%{speed} đưa bi đánh giữa đi khoảng một chiều dài bàn.',
      other:
        'Lực\u00a0%{speed} đưa bi đánh giữa đi khoảng %{count}\u00a0lần chiều dài bàn.',
    },
    softSpeed:
      'Dưới lực\u00a01, lực tính theo quãng bi chủ lăn khi không bị cản.',
  },
  spin: 'Độ xoáy',
  roll: {
    topspin: 'Xoáy tới',
    rolling: 'Lăn',
    sliding: 'Trượt',
    backspin: 'Xoáy lùi',
    resting: 'Dừng',
  },
  sideSpin: {left: 'xoáy trái', none: 'không xoáy ngang', right: 'xoáy phải'},
};

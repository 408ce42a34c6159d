import type {en} from '../en';

export const daily: typeof en.daily = {
  title: 'Thế bi ngày %{date}',
  streak: 'Ngày liên tiếp',
  played: 'Đã chơi. Ngày này được tính!',
  notPlayed: 'Ghi một lần đánh để tính ngày này',
  resetToday: 'Thế bi mới lúc %{time} hôm nay',
  resetTomorrow: 'Thế bi mới lúc %{time} ngày mai',
  newLayout: 'Đã có thế bi mới cho hôm nay',
  expired: 'Thế bi này không còn được tính vào chuỗi ngày.',
};

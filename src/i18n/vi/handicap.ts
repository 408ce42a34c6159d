import type {en} from '../en';

export const handicap: typeof en.handicap = {
  explanation: {
    '3cushion': 'Nhập số điểm và lượt cơ của tối đa %{maxCount} trận gần đây.',
    '4ball':
      'Nhập số lần ăn bi và lượt cơ của tối đa %{maxCount} trận gần đây. Mỗi lần ăn bi tính là 1, không phải 10.',
  },
  points: {'3cushion': 'Điểm', '4ball': 'Lần ăn bi'},
  innings: 'Lượt cơ',
  rowField: 'Trận %{rowNumber}: %{field}',
  addRow: 'Thêm trận',
  removeRow: 'Xóa trận %{rowNumber}',
  invalidNumber: 'Nhập số nguyên từ %{min} đến %{max}.',
  fixErrors: 'Hãy sửa các ô được đánh dấu trước.',
  average: 'Hiệu suất',
  koreanHall: 'Ở CLB Hàn Quốc',
  save: 'Lưu làm điểm chấp của tôi',
  saved: 'Điểm chấp của bạn giờ là %{handicap}.',
  discard: {
    title: 'Thoát mà không lưu?',
    message: 'Các trận vừa nhập sẽ mất, điểm chấp của bạn không đổi.',
    confirm: 'Thoát',
  },
};

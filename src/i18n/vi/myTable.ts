import type {en} from '../en';

export const myTable: typeof en.myTable = {
  title: 'Chỉnh theo bàn tôi',
  notice: {
    standard: {message: 'Ước tính từ mô phỏng.', action: 'Chỉnh theo bàn tôi'},
    calibrated: {
      message: 'Ước tính từ mô phỏng.',
      action: 'Đang dùng bàn của tôi',
    },
  },
  introduction:
    'Mỗi bàn chạy một khác. Hãy đánh bốn cú thử với một bi, rồi đánh dấu nơi bi chạm băng. Mất khoảng ba phút.',
};

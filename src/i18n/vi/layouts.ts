import type {en} from '../en';

const attemptCount = '%{count} lần đánh';
const messageWithAttempts =
  '“%{title}” cùng %{count} lần đánh đã ghi sẽ bị xóa vĩnh viễn. Chuỗi ngày và sao bài tập vẫn được giữ.';

export const layouts: typeof en.layouts = {
  save: 'Lưu thế bi',
  saved: 'Đã lưu vào Thế bi của tôi.',
  alreadySaved: 'Thế bi này đã được lưu. Bạn có thể đổi tên.',
  name: 'Tên (không bắt buộc)',
  nameTooLong: 'Dùng tối đa %{maxLength} ký tự.',
  rename: 'Đổi tên thế bi',
  renameLayout: 'Đổi tên %{title}',
  deleteLayout: 'Xóa %{title}',
  attemptCount: {one: attemptCount, other: attemptCount},
  deletion: {
    title: 'Xóa thế bi này?',
    message: '“%{title}” sẽ bị xóa vĩnh viễn.',
    messageWithAttempts: {one: messageWithAttempts, other: messageWithAttempts},
  },
  empty: {
    title: 'Chưa lưu thế bi nào',
    message:
      'Chạm biểu tượng dấu trang phía trên bàn để lưu thế bi. Các thế bi bạn luyện tập cũng được lưu ở đây.',
    action: 'Về bàn',
  },
};

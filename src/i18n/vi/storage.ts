import type {en} from '../en';

export const storage: typeof en.storage = {
  readFailed:
    'Không đọc được một phần dữ liệu đã lưu. Phần đó được giữ nguyên, dữ liệu mới vẫn được lưu.',
  newerVersion:
    'Có dữ liệu được lưu bằng phiên bản mới hơn. Hãy cập nhật ứng dụng để xem.',
  writeFailed: 'Không lưu được vào máy. Đang thử lại…',
};

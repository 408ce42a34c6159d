import type {en} from '../en';

export const common: typeof en.common = {
  appName: 'Caromline',
  back: 'Quay lại',
  close: 'Đóng',
  cancel: 'Hủy',
  save: 'Lưu',
  open: 'Mở',
  delete: 'Xóa',
  retry: 'Thử lại',
  done: 'Xong',
  analyse: 'Tìm đường bi',
  share: 'Chia sẻ',
  openDeviceSettings: 'Mở cài đặt thiết bị',
  game: {'3cushion': '3 băng', '4ball': '4 bi'},
  tableSize: {small: 'Bàn nhỏ', medium: 'Bàn vừa', large: 'Bàn lớn'},
  ball: {white: 'Bi trắng', yellow: 'Bi vàng', red: 'Bi đỏ'},
  edgeNumbers: 'băng dài %{long} · băng ngắn %{short}',
  edgeNumberNames: 'băng dài · ngắn',
  crash: {
    title: 'Đã xảy ra lỗi',
    message: 'Bàn, các thế bi và dữ liệu luyện tập của bạn vẫn còn nguyên.',
    action: 'Về lại bàn',
  },
};

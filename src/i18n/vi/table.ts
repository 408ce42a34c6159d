import type {en} from '../en';

export const table: typeof en.table = {
  menu: 'Menu',
  photo: 'Chụp ảnh',
  myBall: 'Bi chủ',
  swapCueBall: 'Bi chủ: %{ball}',
  handicap: 'Điểm chấp %{handicap}',
  placeBalls: 'Xếp bi',
  placeBallsMessage: 'Các bi sẽ trở về vị trí đề pa.',
  opened: {
    close: 'Về bàn của tôi',
    savedLayout: 'Thế bi đã lưu',
    editedName: '%{name} (đã sửa)',
    setupNote: 'Chỉ thế bi này thay đổi. Bàn của bạn vẫn giữ nguyên.',
    resetMessage: 'Thế bi sẽ trở lại như lúc bạn mở.',
  },
  zoomOut: 'Bản đồ nhỏ. Xem toàn bàn',
  checkPosition: 'kiểm tra vị trí',
  checkPositionsHint: 'Kéo bi nào nằm sai về đúng chỗ.',
  confirmPositions: 'Đúng rồi',
  moveHint: 'Mở các nút dời bi từng bước',
  move: {
    left: 'Sang trái',
    up: 'Lên trên',
    down: 'Xuống dưới',
    right: 'Sang phải',
  },
  stepSize: 'Bước dời',
  step: {fine: '0.5 mm', point: '0.1 nút', diamond: '1 nút'},
  rejection: {
    offTable: 'Hãy đặt bi trong mặt bàn.',
    onBall: 'Hai bi không thể chồng lên nhau.',
  },
};

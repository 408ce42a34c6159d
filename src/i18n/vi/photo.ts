import type {en} from '../en';

export const photo: typeof en.photo = {
  title: 'Xếp bi từ ảnh',
  beta: 'Beta',
  framingTitle: 'Chụp trọn cả mặt bàn',
  framingHint:
    'Đứng ở một đầu bàn và giơ cao điện thoại để thấy đủ bốn băng và tất cả các bi.',
  privacy: 'Ảnh không bao giờ rời khỏi điện thoại của bạn.',
  takePhoto: 'Chụp ảnh',
  choosePhoto: 'Chọn từ thư viện',
  placeManually: 'Tự xếp bi',
  allowCamera: 'Cho phép dùng máy ảnh',
  camera: {
    denied: 'Chưa có quyền dùng máy ảnh',
    blocked: 'Quyền dùng máy ảnh đang tắt trong cài đặt thiết bị',
    unavailable: 'Không dùng được máy ảnh',
  },
  cameraAlternatives:
    'Hãy chọn ảnh từ thư viện, hoặc kéo các bi vào đúng chỗ trên bàn.',
  detecting: 'Đang tìm bi…',
  failure: 'Không tìm thấy bi — hãy kéo bi vào đúng chỗ.',
  failureHint: {
    notFound:
      'Hoặc thử ảnh khác thấy đủ bốn băng và chỉ có %{ballCount} bi của bida %{game}.',
    unreadable: 'Không mở được ảnh. Bạn cũng có thể thử ảnh khác.',
  },
};

import type {en} from '../en';

export const share: typeof en.share = {
  failed: 'Không chia sẻ được. Hãy thử lại.',
  pictureAndLink: {
    title: 'Hình và liên kết',
    description: 'Nhìn là thấy ngay cú đánh',
  },
  linkOnly: {
    title: 'Chỉ liên kết',
    description: 'Cho ứng dụng chat bỏ liên kết khi có hình',
  },
  preparing: 'Đang chuẩn bị…',
  cancelled: 'Đã hủy chia sẻ.',
  pictureFailed: 'Không đính kèm được hình, chỉ có liên kết.',
  sharedLayout: 'Thế bi được chia sẻ',
  invitation: 'Bạn sẽ đánh thế bi này ra sao?',
  senderPath: 'Đường bi số %{rank} của người gửi: %{title}',
  cueBall: '%{ball} (bi chủ)',
  senderTable: 'Trên bàn của người gửi',
  endPractice: {
    title: 'Kết thúc buổi tập?',
    message:
      'Mở thế bi này sẽ kết thúc buổi tập và chuỗi hiện tại. Các lượt đã đánh vẫn được giữ.',
    action: 'Kết thúc và mở',
  },
  openInApp: 'Mở trong Caromline',
  appRequired: 'Nút này dùng được trên điện thoại đã cài Caromline.',
  getApp: 'Tải ứng dụng trên %{store}',
  linkError: {
    title: 'Không mở được liên kết này',
    damaged: 'Liên kết bị thiếu hoặc đã bị sửa. Hãy nhờ người gửi chia sẻ lại.',
    newerVersion:
      'Liên kết được tạo bằng phiên bản Caromline mới hơn. Hãy cập nhật ứng dụng để mở.',
  },
  advertisement: 'Quảng cáo',
  moreGames: {
    loading: 'Đang tải trò chơi',
    unavailable: 'Không khả dụng',
    unavailableHint: 'Hãy kiểm tra kết nối rồi thử lại.',
    empty: 'Chưa có trò chơi nào',
    emptyHint: 'Hãy quay lại sau.',
  },
};

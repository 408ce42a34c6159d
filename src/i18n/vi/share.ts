import type {en} from '../en';

export const share: typeof en.share = {
  failed: 'Không chia sẻ được. Hãy thử lại.',
  linkOnly: 'Không gửi được hình. Chỉ chia sẻ liên kết.',
  sharedLayout: 'Thế bi được chia sẻ',
  invitation: 'Bạn sẽ đánh thế bi này ra sao?',
  senderPath: 'Đường bi số %{rank} của người gửi: %{title}',
  cueBall: '%{ball} (bi chủ)',
  openHint: 'Khi mở, các bi trên bàn của bạn sẽ được thay thế.',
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

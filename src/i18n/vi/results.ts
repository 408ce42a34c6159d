import type {en} from '../en';

export const results: typeof en.results = {
  analysing: 'Đang tìm đường bi…',
  title: {one: '1 đường ăn điểm', other: '%{count} đường ăn điểm'},
  emptyTitle: 'Kết quả',
  rankedFor: 'Xếp hạng theo điểm chấp %{handicap}',
  openingRule: 'Đề pa: phải chạm trực tiếp bi đỏ ở xa trước.',
  partial: 'Kết quả chưa đủ: việc tìm kiếm đã dừng sớm.',
  stopped: 'Đã dừng trước khi tìm được đường bi.',
  searchAgain: 'Tìm lại',
  failed: 'Chưa tìm xong đường bi. Vui lòng thử lại.',
  noPath: 'Không tìm thấy đường ăn điểm',
  playSafety: 'Hãy đánh phòng thủ:',
  unlikely: 'Đường nào cũng rất khó trúng. Phòng thủ có thể tốt hơn:',
  noLegalShot: 'Cũng không có cú phòng thủ hợp lệ. Hãy kiểm tra vị trí các bi.',
  sharedRoute: 'Đường bi được chia sẻ xếp thứ %{rank} với bạn.',
  sharedRouteMisses: 'Đường bi được chia sẻ không còn ăn điểm.',
  variant: 'Biến thể của đường %{rank}',
  showMore: 'Xem thêm %{count} đường',
  notice: 'Ước tính từ mô phỏng. Hãy gia giảm theo bàn thật.',
};

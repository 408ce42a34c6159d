import type {en} from '../en';

export const practice: typeof en.practice = {
  made: 'Trúng',
  missed: 'Trượt',
  undo: 'Hoàn tác',
  end: 'Kết thúc',
  streak: 'Sê-ri',
  bestRun: 'Sê-ri cao nhất',
  attempts: 'Lần đánh',
  announcement: 'Lần đánh thứ %{attemptCount}, sê-ri %{currentRun}',
  ballPositions: 'Vị trí các bi',
  stars: '%{stars} trên %{maxStars} sao',
  firstStar: 'Trúng một lần để có sao đầu tiên',
  nextStar: 'Trúng %{run} lần liên tiếp để thêm sao',
  allStars: 'Đã đạt đủ sao',
  nextDrill: 'Bài tiếp',
  untaughtPath: 'Đây không phải đường bi của bài tập, nhưng vẫn được tính sao.',
  statistics: {
    shotsToday: 'Lần đánh hôm nay',
    dayStreak: 'Ngày tập liên tiếp',
    successByPathType: 'Tỉ lệ trúng theo loại đường bi',
    madeOfAttempts: 'Trúng %{madeCount} trên %{attemptCount}',
    weakest: 'Yếu nhất',
    weakestNote:
      'Điểm yếu nhất cần ít nhất %{minAttempts} lần đánh, có lần trượt, và có loại hoặc đường bi khác để so sánh.',
    unnamedRoutes: 'Các buổi tập trước',
    openDrills: 'Bài tập: %{name}',
  },
  empty: {
    title: 'Chưa có buổi tập nào',
    message:
      'Chọn một đường bi để tập, rồi chạm Trúng hoặc Trượt sau mỗi cú đánh. Điểm mạnh, điểm yếu của bạn sẽ hiện ở đây.',
    action: 'Mở thế bi hôm nay',
  },
};

import type {en} from '../en';

export const myTable: typeof en.myTable = {
  title: 'Chỉnh theo bàn của tôi',
  notice: {
    message: 'Ước tính mô phỏng.',
    calibrated: 'Đã chỉnh theo bàn của bạn',
  },
  calibratedSize: '%{tableSize} đã\u00a0chỉnh',
  status: {
    standard: '%{tableSize} · đang dùng bàn chuẩn',
    calibrated: '%{tableSize} · đã chỉnh %{date}',
  },
  introduction: {
    title: 'Mỗi bàn chạy một khác',
    steps:
      'Hãy đánh bốn cú thử với một bi, rồi đánh dấu nơi bi chạm băng. Mất khoảng ba phút.',
    effect: 'Sau đó mọi gợi ý cho cỡ bàn này sẽ theo bàn của bạn.',
    start: 'Bắt đầu',
  },
  progress: 'Cú thử %{number}/%{shotCount}',
  shotName: {
    plainBank: 'A băng không ép phê',
    straightAcross: 'Đánh thẳng ngang bàn',
    shortAngle: 'Góc ngắn',
    aroundTable: 'Vòng bàn',
  },
  placeBall: 'Đặt một bi ở %{position}.',
  playHint: 'Đánh vài lần. Để ý băng thứ %{numbers} và\u00a0%{lastNumber}.',
  markHint: 'Kéo từng dấu đến nơi tâm bi thường nằm khi chạm băng đó.',
  marker: 'Băng thứ %{number}, %{cushion}',
  skip: 'Bỏ qua',
  mark: 'Đánh dấu',
  next: 'Cú tiếp theo',
  finish: 'Hoàn tất',
  rejected:
    'Không bàn nào chạy như các dấu của cú %{number}, “%{name}”. Hãy dời dấu hoặc bỏ qua cú này.',
  allSkipped: 'Bạn đã bỏ qua mọi cú thử nên không có gì thay đổi.',
  unsaved: 'Các dấu sẽ mất, còn gợi ý vẫn như cũ.',
  result: {
    title: 'So với bàn chuẩn, bàn của bạn:',
    length: {
      long: 'Đi dài hơn khoảng %{distance}',
      short: 'Đi ngắn hơn khoảng %{distance}',
      same: 'Đi dài ngắn như nhau',
    },
    fractions: {
      quarter: '1/4\u00a0nút',
      half: 'nửa nút',
      threeQuarters: '3/4\u00a0nút',
    },
    spin: {
      more: 'Ăn ép phê nhiều hơn',
      less: 'Ăn ép phê ít hơn',
      same: 'Ăn ép phê như nhau',
    },
    rebound: {more: 'Băng nảy hơn', less: 'Băng kém nảy hơn'},
    referenceLine: 'Đường 50 − 30',
    standardLine: 'Trước: bàn chuẩn',
    calibratedLine: 'Sau: bàn của bạn',
  },
  redo: 'Chỉnh lại',
  reset: 'Đặt lại',
  resetTitle: 'Dùng lại bàn chuẩn?',
  resetMessage: 'Số đo của cỡ bàn này sẽ bị xóa. Các cỡ khác vẫn giữ nguyên.',
};

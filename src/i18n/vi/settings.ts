import type {en} from '../en';

export const settings: typeof en.settings = {
  game: 'Thể loại',
  gameRule: {
    '3cushion': 'Chạm đủ ba băng trước khi trúng bi thứ hai',
    '4ball': 'Trúng hai bi đỏ, không chạm bi đối thủ',
  },
  tableSize: 'Cỡ bàn',
  handicap: 'Điểm chấp',
  gameHandicap: 'Điểm chấp %{game}',
  decrease: 'Giảm',
  increase: 'Tăng',
  allowedHandicaps: {
    '3cushion': 'Nhập số nguyên từ %{min} đến %{max}.',
    '4ball': 'Chọn một trong các mức %{steps}.',
  },
  handicapEquivalents:
    'Hiệu suất %{average} · khoảng %{hallHandicap} ở CLB Hàn Quốc',
  unsavedHandicap: 'Điểm chấp của bạn vẫn là %{handicap}.',
  highContrast: 'Tương phản cao',
  contrastMode: {system: 'Theo máy', on: 'Bật', off: 'Tắt'},
  language: 'Ngôn ngữ',
  languageNote:
    'Caromline dùng ngôn ngữ của máy: tiếng Hàn, tiếng Anh hoặc tiếng Việt. Bạn có thể chọn riêng cho ứng dụng trong cài đặt thiết bị.',
  deviceSettingsFailed: 'Không mở được cài đặt thiết bị.',
  linkFailed: 'Không mở được liên kết.',
  menu: {
    daily: 'Thế bi hôm nay',
    drills: 'Bài tập',
    myPractice: 'Kết quả luyện tập',
    myLayouts: 'Thế bi của tôi',
    findHandicap: 'Tính điểm chấp',
    settings: 'Cài đặt',
    moreGames: 'Trò chơi khác',
    about: 'Giới thiệu',
  },
  onboarding: {
    next: 'Tiếp',
    progress: 'Bước %{step} trên %{stepCount}',
    game: {
      question: 'Bạn chơi bida loại nào?',
      explanation:
        'Chỉ cần xếp bi, Caromline sẽ chỉ đường ăn điểm. Bạn có thể đổi thể loại bất cứ lúc nào.',
    },
    tableSize: {
      question: 'Bạn chơi trên bàn nào?',
      explanation: 'Mỗi cỡ bàn có độ lăn riêng, và đường bi được tính theo đó.',
    },
    handicap: {
      question: 'Điểm chấp của bạn?',
      explanation: 'Những đường bi bạn dễ đánh trúng nhất sẽ được xếp trước.',
    },
    balls: {
      question: 'Bàn đã sẵn sàng',
      explanation:
        'Xếp bi rồi kéo cho giống bàn thật. Dùng hai ngón để phóng to.',
    },
  },
  about: {
    version: 'Phiên bản %{version}',
    simulation: {
      title: 'Về các gợi ý',
      text: 'Đường bi và tỉ lệ trúng là ước tính từ mô phỏng với cơ nằm ngang, không có massé hay nhảy bi. Vải, băng và độ ẩm mỗi bàn mỗi khác, nên hãy gia giảm theo bàn bạn chơi.',
    },
    privacy: {
      title: 'Dữ liệu của bạn',
      text: 'Thế bi, kết quả luyện tập và ảnh chỉ nằm trên máy này. Khi chia sẻ, chỉ hình vẽ thế bi được tải lên.',
    },
    fontLicenses: 'Giấy phép phông chữ',
    libraryLicenses: 'Giấy phép mã nguồn mở',
    librarySources:
      'Mã nguồn của mỗi thư viện được công bố với cùng tên tại npmjs.com.',
  },
};

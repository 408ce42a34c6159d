import type {en} from '../en';

export const settings: typeof en.settings = {
  game: '종목',
  gameRule: {
    '3cushion': '2적구를 맞히기 전에 쿠션 세 번',
    '4ball': '상대 공을 피해 빨간 공 두 개 맞히기',
  },
  tableSize: '당구대 크기',
  handicap: '수지',
  gameHandicap: '%{game} 수지',
  decrease: '내리기',
  increase: '올리기',
  allowedHandicaps: {
    '3cushion': '%{min}부터 %{max}까지의 정수를 입력하세요.',
    '4ball': '%{steps} 중에서 고르세요.',
  },
  handicapEquivalents: '애버리지 %{average} · 당구장 수지 약 %{hallHandicap}점',
  unsavedHandicap: '수지는 %{handicap}점 그대로예요.',
  highContrast: '고대비',
  contrastMode: {system: '기기 설정', on: '켜기', off: '끄기'},
  language: '언어',
  languageNote:
    '기기 언어(한국어, 영어, 베트남어)를 따라요. 기기 설정에서 이 앱의 언어만 따로 정할 수도 있어요.',
  deviceSettingsFailed: '기기 설정을 열지 못했어요.',
  linkFailed: '링크를 열지 못했어요.',
  menu: {
    daily: '오늘의 배치',
    drills: '연습 문제',
    myPractice: '내 연습 기록',
    myLayouts: '내 배치',
    findHandicap: '내 수지 찾기',
    settings: '설정',
    moreGames: '다른 게임',
    about: '앱 정보',
  },
  onboarding: {
    next: '다음',
    progress: '%{stepCount}단계 중 %{step}단계',
    game: {
      question: '어떤 종목을 치세요?',
      explanation:
        '공만 놓으면 득점하는 길을 알려 드려요. 종목은 언제든 바꿀 수 있어요.',
    },
    tableSize: {
      question: '어떤 당구대에서 치세요?',
      explanation: '당구대마다 다른 구름을 반영해서 길을 찾아요.',
    },
    handicap: {
      question: '수지가 어떻게 되세요?',
      explanation: '내 실력으로 성공하기 쉬운 길부터 보여 드려요.',
    },
    balls: {
      question: '당구대가 준비됐어요',
      explanation:
        '공을 놓고 실제 배치대로 끌어 옮기세요. 두 손가락으로 확대할 수 있어요.',
    },
  },
  about: {
    version: '버전 %{version}',
    simulation: {
      title: '추천하는 길에 대해',
      text: '길과 성공률은 큐를 수평으로 놓고 치는 경우를 시뮬레이션한 추정치이며, 마세와 점프는 다루지 않아요. 천, 쿠션, 습도는 당구대마다 다르니 상태에 맞게 보정하세요.',
    },
    privacy: {
      title: '내 데이터',
      text: '배치, 연습 기록, 사진은 이 기기에만 있어요. 공유할 때는 배치를 그린 그림만 올라가요.',
    },
    fontLicenses: '글꼴 라이선스',
    libraryLicenses: '오픈소스 라이선스',
    librarySources:
      '각 라이브러리의 소스 코드는 npmjs.com에 같은 이름으로 공개되어 있어요.',
  },
};

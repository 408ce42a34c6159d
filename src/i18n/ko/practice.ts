import type {en} from '../en';

export const practice: typeof en.practice = {
  made: '성공',
  missed: '실패',
  undo: '되돌리기',
  end: '종료',
  streak: '연속 성공',
  bestRun: '하이런',
  attempts: '시도',
  announcement: '%{attemptCount}번째 시도, %{currentRun}번 연속 성공',
  ballPositions: '공 위치',
  stars: '별 %{maxStars}개 중 %{stars}개',
  firstStar: '한 번 성공하면 첫 별을 받아요',
  nextStar: '%{run}번 연속 성공하면 다음 별을 받아요',
  allStars: '별을 모두 모았어요',
  nextDrill: '다음 문제',
  untaughtPath: '이 문제에서 익힐 길과 달라요. 이 길로도 별은 받아요.',
  statistics: {
    shotsToday: '오늘 친 횟수',
    dayStreak: '연속 연습 일수',
    successByPathType: '유형별 성공률',
    madeOfAttempts: '%{attemptCount}회 중 %{madeCount}회 성공',
    weakest: '가장 약함',
    weakestNote:
      '%{minAttempts}회 이상 시도하고 실패가 있는 유형이나 길을 다른 것과 비교해 가장 약한 것을 골라요.',
    unnamedRoutes: '이전 연습 기록',
    openDrills: '%{name} 연습 문제',
  },
  empty: {
    title: '아직 연습 기록이 없어요',
    message:
      '길을 하나 골라 연습하고, 칠 때마다 성공이나 실패를 누르세요. 잘 치는 유형과 약한 유형을 보여 드려요.',
    action: '오늘의 배치 열기',
  },
};

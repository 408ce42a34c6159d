import type {en} from '../en';

export const myTable: typeof en.myTable = {
  title: '내 당구대 맞추기',
  notice: {message: '시뮬레이션 추정치예요.', calibrated: '내 당구대에 맞춤'},
  calibratedSize: '%{tableSize} 맞춤',
  status: {
    standard: '%{tableSize} · 표준 당구대 사용 중',
    calibrated: '%{tableSize} · %{date}에 맞춤',
  },
  introduction: {
    title: '당구대마다 구름이 달라요',
    steps:
      '공 하나로 테스트 샷 네 가지를 치고, 쿠션에 닿은 곳을 표시해 주세요. 3분쯤 걸려요.',
    effect: '그러면 이 크기의 모든 길을 내 당구대에 맞춰 알려 드려요.',
    start: '시작',
  },
  progress: '테스트 샷 %{number}/%{shotCount}',
  shotName: {
    plainBank: '무회전 뱅크샷',
    straightAcross: '직각으로 치기',
    shortAngle: '짧은 각',
    aroundTable: '크게 돌리기',
  },
  placeBall: '공 하나를 %{position}에 놓으세요.',
  playHint: '몇 번 치면서 %{numbers}, %{lastNumber}쿠션 지점을 봐 주세요.',
  markHint:
    '각 쿠션에 닿을 때 공의 중심이 주로 있던 곳으로 표시를 끌어 주세요.',
  marker: '%{number}쿠션 지점, %{cushion}',
  skip: '건너뛰기',
  mark: '닿은 곳 표시',
  next: '다음 샷',
  finish: '마치기',
  rejected:
    '%{number}번 샷(%{name})의 표시처럼 구르는 당구대는 없어요. 표시를 옮기거나 이 샷을 건너뛰세요.',
  allSkipped: '모든 샷을 건너뛰어서 바뀐 것이 없어요.',
  unsaved: '표시한 곳은 사라지고, 길 안내는 그대로예요.',
  result: {
    title: '표준 당구대와 비교하면',
    length: {
      long: '약 %{distance} 길게 떨어져요',
      short: '약 %{distance} 짧게 떨어져요',
      same: '비슷하게 떨어져요',
    },
    fractions: {
      quarter: '1/4포인트',
      half: '반 포인트',
      threeQuarters: '3/4포인트',
    },
    spin: {
      more: '회전을 더 먹어요',
      less: '회전을 덜 먹어요',
      same: '회전은 비슷하게 먹어요',
    },
    rebound: {more: '쿠션 반발이 더 강해요', less: '쿠션 반발이 더 약해요'},
    referenceLine: '50 − 30 라인',
    standardLine: '전: 표준 당구대',
    calibratedLine: '후: 내 당구대',
  },
  redo: '다시 맞추기',
  reset: '초기화',
  resetTitle: '표준 당구대로 돌아갈까요?',
  resetMessage: '이 크기에서 측정한 값이 삭제돼요. 다른 크기는 그대로예요.',
};

import type {en} from '../en';

export const results: typeof en.results = {
  analysing: '길 찾는 중…',
  title: {one: '득점 길 1개', other: '득점 길 %{count}개'},
  emptyTitle: '결과',
  rankedFor: '수지 %{handicap} 기준 순위',
  openingRule: '초구: 먼 쪽 빨간 공을 먼저, 직접 맞혀야 해요.',
  partial: '일부 결과예요. 찾기를 중간에 멈췄어요.',
  stopped: '길을 찾기 전에 멈췄어요.',
  searchAgain: '다시 찾기',
  failed: '길 찾기를 마치지 못했어요. 다시 시도해 주세요.',
  noPath: '득점하는 길을 찾지 못했어요',
  playSafety: '대신 수비를 해 보세요.',
  unlikely: '모두 성공하기 어려운 길이에요. 수비가 나을 수 있어요.',
  noLegalShot: '파울 없이 칠 수 있는 수비도 없어요. 공 위치를 확인해 주세요.',
  sharedRoute: '공유받은 길은 내 수지에서 %{rank}위예요.',
  sharedRouteMisses: '공유받은 길은 더 이상 득점하지 않아요.',
  variant: '%{rank}번 길의 변형',
  showMore: '%{count}개 더 보기',
  notice: '시뮬레이션 추정치예요. 당구대 상태에 맞게 보정하세요.',
};

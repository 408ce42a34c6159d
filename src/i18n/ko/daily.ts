import type {en} from '../en';

export const daily: typeof en.daily = {
  title: '오늘의 배치 · %{date}',
  streak: '연속 참여 일수',
  played: '오늘의 배치를 쳤어요!',
  notPlayed: '한 번만 기록해도 참여로 인정돼요',
  resetToday: '다음 배치: 오늘 %{time}',
  resetTomorrow: '다음 배치: 내일 %{time}',
  newLayout: '오늘의 배치가 새로 나왔어요',
  expired: '이 배치는 이제 연속 참여로 인정되지 않아요.',
};

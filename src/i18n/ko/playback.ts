import type {en} from '../en';

export const playback: typeof en.playback = {
  play: '재생',
  pause: '일시 정지',
  replay: '다시 재생',
  previousContact: '이전 충돌',
  nextContact: '다음 충돌',
  rate: '재생 속도',
  timeline: '재생 위치',
  contactProgress: '충돌 %{contactCount}번 중 %{contact}번째',
  misses: '빠지는 길',
  practice: '이 길 연습하기',
  tryMyself: '직접 쳐 보기',
  spin: '현재 회전',
  roll: {
    follow: '밀림',
    rolling: '구름',
    stun: '미끄러짐',
    draw: '끌림',
    resting: '정지',
  },
  sideSpin: {left: '왼쪽 회전', none: '무회전', right: '오른쪽 회전'},
};

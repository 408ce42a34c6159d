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
  makeItScore: '득점하게 고치기',
  reset: '처음대로',
  nextShot: '다음 공',
  previousPath: '이전 길',
  nextPath: '다음 길',
  trialPrompt: '샷을 정한 뒤 재생해 보세요',
  firstContact: '1적구 충돌',
  adjust: {
    title: '조절',
    open: '%{name} 조절: %{value}',
    aimLeft: '한 칸 왼쪽으로 겨냥',
    aimRight: '한 칸 오른쪽으로 겨냥',
    nextTarget: '다른 공이나 쿠션 겨냥',
    tipUp: '당점 위로',
    tipDown: '당점 아래로',
    tipLeft: '당점 왼쪽으로',
    tipRight: '당점 오른쪽으로',
    slower: '더 약하게',
    faster: '더 세게',
  },
  hint: {
    hit: '두께는 두 공이 겹치는 정도이고, 한 칸은 1/24이에요. 당구대 위를 끌면 어디든 겨냥할 수 있어요.',
    hitWithSide:
      '두께는 두 공이 겹치는 정도예요. 회전을 줄 때는 겨냥이 아니라 실제로 맞아야 하는 두께예요.',
    aim: '노란 숫자의 레일 포인트를 보고 겨냥해요. 당구대 위를 끌면 어디든 겨냥할 수 있어요.',
    tip: '1팁은 공 중심에서 가장자리까지의 1/6이에요. 3팁을 넘으면 큐 미스가 나요.',
    speed: {
      one: '세기\u00a0%{speed}: 중단으로 친 공이 당구대 길이만큼 가요.',
      other:
        '세기\u00a0%{speed}: 중단으로 친 공이 당구대 길이의 약\u00a0%{count}배를 가요.',
    },
    softSpeed:
      '세기\u00a01보다 약할 때는 수구가 막힘없이 구르는 거리로 말해요.',
  },
  spin: '현재 회전',
  roll: {
    topspin: '전진 회전',
    rolling: '구름',
    sliding: '미끄러짐',
    backspin: '후진 회전',
    resting: '정지',
  },
  sideSpin: {left: '왼쪽 회전', none: '무회전', right: '오른쪽 회전'},
};

import type {en} from '../en';

export const drills: typeof en.drills = {
  levels: '단계',
  level: {beginner: '초급', intermediate: '중급', advanced: '고급'},
  problem: '문제 %{index}',
  previous: '이전 문제',
  next: '다음 문제',
  taughtPath: '이 문제에서 익힐 길은 %{rank}번이에요.',
  locked: '공은 옮길 수 없어요 · 흰 공이 수구예요',
  hint: {
    outsideAngle: '1적구 바깥쪽을 맞히고 장쿠션부터 뒤로 크게 돌려요.',
    sideAngle: '1적구를 맞고 옆의 장쿠션으로 보낸 뒤, 회전을 살려 돌려요.',
    insideAngle:
      '1적구를 맞고 앞의 단쿠션으로 보내요. 스트로크는 일정하게 해요.',
    biasAngle: '1적구를 비껴 맞혀 단쿠션으로 보내고, 회전으로 각을 만들어요.',
    twiceAround:
      '쿠션을 다섯 번 이상 돌아요. 수구의 힘이 죽지 않게 너무 두껍게 치지 마세요.',
    threeRailBank:
      '쿠션을 세 번 먼저 맞혀요. 회전과 세기는 그대로 두고 겨냥점만 바꿔 보세요.',
    twoRailBank:
      '쿠션을 두 번 먼저 맞혀요. 1적구의 어느 쪽을 맞힐지부터 정하세요.',
    oneRailBank:
      '쿠션을 먼저 맞고 나오면서 1적구에 걸어요. 겨냥점이 두께를 정해요.',
    ticky: '1적구 뒤로 넣어요. 쿠션, 1적구, 다시 같은 쿠션 순서예요.',
    reverse:
      '첫 쿠션에 역회전으로 보내요. 맞은편 쿠션부터는 정회전이 되어 돌아요.',
    doubleCushion:
      '맞은편 쿠션까지 건너간 뒤 코너를 돌아요. 길고 짧음은 두께로 맞춰요.',
    direct: '쿠션 없이 빨간 공 두 개를 맞혀요. 구르는 공의 분리각을 익혀요.',
    thinHit: '1적구를 살짝만 스쳐서 수구가 가던 길을 지키게 해요.',
    followShot: '상단을 주고 두껍게 맞히면 수구가 1적구를 밀고 나가요.',
    drawShot: '큐를 수평으로 하고 하단을 끝까지 치면 수구가 뒤로 끌려요.',
    oneCushion: '쿠션의 목표 지점을 먼저 정하고, 그리로 가는 두께를 찾아요.',
    twoCushions: '쿠션 두 번으로 2적구에 가요. 마지막 구간부터 그려 보세요.',
  },
};

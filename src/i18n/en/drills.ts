export const drills = {
  levels: 'Level',
  level: {
    beginner: 'Beginner',
    intermediate: 'Intermediate',
    advanced: 'Advanced',
  },
  problem: 'Problem %{index}',
  previous: 'Previous problem',
  next: 'Next problem',
  taughtPath: 'This drill teaches path %{rank}.',
  locked: 'Balls are locked · You play white',
  hint: {
    outsideAngle:
      'Pass outside the first ball to the long cushion, then run round the far end.',
    sideAngle:
      'Come off the first ball sideways into the long cushion, and let the spin take you round.',
    insideAngle:
      'Go forward off the first ball to the short cushion. Keep the stroke even.',
    biasAngle:
      'Glance off the first ball into the short cushion, and let the spin open the angle.',
    twiceAround:
      'Five cushions or more. Stroke through, and do not hit so thick that the cue ball dies.',
    threeRailBank:
      'Three cushions before any ball. Keep spin and speed the same, and adjust only the aim.',
    twoRailBank:
      'Two cushions before the first ball. Work back from the side of it that you need.',
    oneRailBank:
      'Cushion first, then catch the first ball on the rebound. The aim point sets the thickness.',
    ticky:
      'Slip in behind the first ball: cushion, ball, then the same cushion again.',
    reverse:
      'Use reverse spin into the first cushion. It turns into running spin on the opposite one.',
    doubleCushion:
      'Cross to the opposite cushion before turning the corner. Thickness sets the length.',
    direct:
      'Red to red with no cushion. Learn the angle at which a rolling ball leaves.',
    thinHit: 'Just graze the first red, so that the cue ball keeps its line.',
    followShot:
      'Strike high and hit thick: the cue ball runs on through the first red.',
    drawShot:
      'Strike low with a level cue and follow through: backspin pulls the cue ball back.',
    oneCushion:
      'Pick the spot on the cushion first, then the thickness that sends you there.',
    twoCushions:
      'Reach the second red off two cushions. Plan the last leg first.',
  },
};

export const practice = {
  made: 'Made',
  missed: 'Missed',
  undo: 'Undo',
  end: 'End',
  streak: 'Streak',
  bestRun: 'Best run',
  attempts: 'Attempts',
  announcement: 'Attempt %{attemptCount}, streak %{currentRun}',
  ballPositions: 'Ball positions',
  stars: '%{stars} of %{maxStars} stars',
  firstStar: 'Make it once for a star',
  nextStar: '%{run} in a row for the next star',
  allStars: 'All stars earned',
  nextDrill: 'Next drill',
  untaughtPath:
    'This is not the path that the drill teaches, but it earns stars too.',
  statistics: {
    shotsToday: 'Shots today',
    dayStreak: 'Day streak',
    successByPathType: 'Success by path type',
    madeOfAttempts: '%{madeCount} of %{attemptCount} made',
    weakest: 'Weakest',
    weakestNote:
      'The weakest needs %{minAttempts} attempts, a miss, and another type or route to compare with.',
    unnamedRoutes: 'Earlier practice',
    openDrills: 'Drills: %{name}',
  },
  empty: {
    title: 'No practice yet',
    message:
      'Practise a path and tap Made or Missed after each shot. Your strong and weak shots will show here.',
    action: 'Open the Daily layout',
  },
};

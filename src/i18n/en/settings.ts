export const settings = {
  game: 'Game',
  gameRule: {
    '3cushion': 'Three cushions before the second ball',
    '4ball': "Both reds, without touching the opponent's ball",
  },
  tableSize: 'Table size',
  handicap: 'Handicap',
  gameHandicap: '%{game} handicap',
  decrease: 'Decrease',
  increase: 'Increase',
  allowedHandicaps: {
    '3cushion': 'Enter a whole number from %{min} to %{max}.',
    '4ball': 'Choose one of %{steps}.',
  },
  handicapEquivalents:
    'Average %{average} · about %{hallHandicap} in a Korean hall',
  unsavedHandicap: 'Your handicap stays %{handicap}.',
  highContrast: 'High contrast',
  contrastMode: {system: 'System', on: 'On', off: 'Off'},
  language: 'Language',
  languageNote:
    'Caromline follows your device: Korean, English or Vietnamese. You can give it its own language in device settings.',
  deviceSettingsFailed: "Couldn't open device settings.",
  linkFailed: "Couldn't open the link.",
  menu: {
    daily: 'Daily',
    drills: 'Drills',
    myPractice: 'My practice',
    myLayouts: 'My layouts',
    findHandicap: 'Find my handicap',
    settings: 'Settings',
    moreGames: 'More games',
    about: 'About',
  },
  onboarding: {
    next: 'Next',
    progress: 'Step %{step} of %{stepCount}',
    game: {
      question: 'What do you play?',
      explanation:
        'Place the balls, and Caromline shows how to score. You can switch games at any time.',
    },
    tableSize: {
      question: 'Which table do you play on?',
      explanation: 'Each size rolls differently, and the paths allow for it.',
    },
    handicap: {
      question: "What's your handicap?",
      explanation: 'The shots that you are most likely to make come first.',
    },
    balls: {
      question: 'Your table is ready',
      explanation:
        'Place the balls, then drag them to match your table. Pinch to zoom in.',
    },
  },
  about: {
    version: 'Version %{version}',
    simulation: {
      title: 'About the advice',
      text: 'Paths and success rates are simulation estimates for a level cue, without massé or jump shots. Cloth, cushions and humidity differ from table to table, so adjust for the one you play on.',
    },
    privacy: {
      title: 'Your data',
      text: 'Your layouts, practice and photos stay on this device. Sharing uploads only a drawing of the layout.',
    },
    fontLicenses: 'Font licenses',
    libraryLicenses: 'Open-source licenses',
    librarySources:
      'The source code of each library is published under its name at npmjs.com.',
  },
};

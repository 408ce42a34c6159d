export const myTable = {
  title: 'Match my table',
  notice: {
    message: 'Simulated estimates.',
    calibrated: 'Matched to your table',
  },
  calibratedSize: '%{tableSize}, matched',
  status: {
    standard: '%{tableSize} · standard table in use',
    calibrated: '%{tableSize} · matched %{date}',
  },
  introduction: {
    title: 'No two tables run alike',
    steps:
      'Play four test shots with one ball, and mark where it meets the cushions. It takes about three minutes.',
    effect: 'All advice for this table size then follows your table.',
    start: 'Start',
  },
  progress: 'Shot %{number} of %{shotCount}',
  shotName: {
    plainBank: 'Bank with no side',
    straightAcross: 'Straight across',
    shortAngle: 'Short angle',
    aroundTable: 'Around the table',
  },
  placeBall: 'Put one ball at %{position}.',
  playHint:
    'Play it a few times. Watch cushions %{numbers} and\u00a0%{lastNumber}.',
  markHint:
    "Drag each marker to where your ball's centre usually was at that cushion.",
  marker: 'Contact %{number}, %{cushion}',
  skip: 'Skip',
  mark: 'Mark cushions',
  next: 'Next shot',
  finish: 'Finish',
  rejected:
    'No table runs like the markers of shot %{number}, “%{name}”. Move them, or skip this shot.',
  allSkipped: 'Every shot was skipped, so nothing has changed.',
  unsaved: 'Your markers will be lost, and the advice stays as it is.',
  result: {
    title: 'Compared with the standard table, yours:',
    length: {
      long: 'Runs about %{distance} long',
      short: 'Runs about %{distance} short',
      same: 'Runs the same length',
    },
    fractions: {
      quarter: 'a quarter of a diamond',
      half: 'half a diamond',
      threeQuarters: 'three quarters of a diamond',
    },
    spin: {
      more: 'Takes more spin',
      less: 'Takes less spin',
      same: 'Takes the same spin',
    },
    rebound: {more: 'Has livelier cushions', less: 'Has slower cushions'},
    referenceLine: 'The 50 − 30 line',
    standardLine: 'Before: standard table',
    calibratedLine: 'After: your table',
  },
  redo: 'Match again',
  reset: 'Reset',
  resetTitle: 'Use the standard table?',
  resetMessage:
    'What you measured for this table size is deleted. Other sizes stay as they are.',
};

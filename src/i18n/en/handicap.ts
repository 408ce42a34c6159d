export const handicap = {
  explanation: {
    '3cushion':
      'Enter your points and innings from up to %{maxCount} recent games.',
    '4ball':
      'Enter your caroms and innings from up to %{maxCount} recent games. Count each carom as 1, not as 10.',
  },
  points: {'3cushion': 'Points', '4ball': 'Caroms'},
  innings: 'Innings',
  rowField: 'Game %{rowNumber}: %{field}',
  addRow: 'Add a game',
  removeRow: 'Remove game %{rowNumber}',
  invalidNumber: 'Enter a whole number, %{min} to %{max}.',
  fixErrors: 'Correct the marked fields first.',
  average: 'Average',
  koreanHall: 'In a Korean hall',
  save: 'Save as my handicap',
  saved: 'Your handicap is now %{handicap}.',
  discard: {
    title: 'Leave without saving?',
    message:
      "The games you typed won't be kept, and your handicap stays as it is.",
    confirm: 'Leave',
  },
};

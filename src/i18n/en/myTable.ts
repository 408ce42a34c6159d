export const myTable = {
  title: 'Match my table',
  notice: {
    standard: {message: 'Simulated estimates.', action: 'Match my table'},
    calibrated: {message: 'Simulated estimates.', action: 'Using my table'},
  },
  introduction:
    'No two tables run alike. Play four test shots with one ball, and mark where it meets the cushions. It takes about three minutes.',
};

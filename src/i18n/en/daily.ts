export const daily = {
  title: 'Daily · %{date}',
  streak: 'Daily streak',
  played: 'Played. This day counts!',
  notPlayed: 'Log one shot to count this day',
  resetToday: 'New layout today at %{time}',
  resetTomorrow: 'New layout tomorrow at %{time}',
  newLayout: 'A new daily layout is waiting',
  expired: 'This one no longer counts for your daily streak.',
};

export const daily = {
  title: 'Daily · %{date}',
  streak: 'Daily streak',
  played: 'Played. This day counts!',
  notPlayed: 'Log one shot to count this day',
  resetToday: 'New layout today at %{time}',
  resetTomorrow: 'New layout tomorrow at %{time}',
};

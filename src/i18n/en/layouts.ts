export const layouts = {
  save: 'Save layout',
  saved: 'Saved to My layouts.',
  alreadySaved:
    'This layout is already in My layouts. You can change its name.',
  name: 'Name (optional)',
  nameTooLong: 'Use at most %{maxLength} characters.',
  rename: 'Rename layout',
  renameLayout: 'Rename %{title}',
  deleteLayout: 'Delete %{title}',
  attemptCount: {one: '%{count} attempt', other: '%{count} attempts'},
  deletion: {
    title: 'Delete this layout?',
    message: '“%{title}” will be deleted for good.',
    messageWithAttempts: {
      one: '“%{title}” and its practice attempt will be deleted for good. Your streaks and drill stars stay.',
      other:
        '“%{title}” and its %{count} practice attempts will be deleted for good. Your streaks and drill stars stay.',
    },
  },
  empty: {
    title: 'No saved layouts',
    message:
      'Tap the bookmark above the table to keep a layout. The layouts you practise are kept here too.',
    action: 'Go to the table',
  },
};

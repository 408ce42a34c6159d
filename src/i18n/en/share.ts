export const share = {
  failed: "Couldn't share. Try again.",
  pictureAndLink: {
    title: 'Picture and link',
    description: 'Shows the shot at a glance',
  },
  linkOnly: {
    title: 'Link only',
    description: 'For chats that drop the link beside a picture',
  },
  preparing: 'Preparing…',
  cancelled: 'Sharing cancelled.',
  pictureFailed: "Couldn't attach the picture, only the link.",
  sharedLayout: 'Shared layout',
  invitation: 'How would you play this layout?',
  senderPath: "Sender's path %{rank}: %{title}",
  cueBall: '%{ball} (cue ball)',
  senderTable: "On the sender's table",
  endPractice: {
    title: 'End your practice?',
    message:
      'Opening this layout ends the session and its run. Your attempts are kept.',
    action: 'End and open',
  },
  openInApp: 'Open in Caromline',
  appRequired: 'The button works on a phone that has Caromline.',
  getApp: 'Get the app: %{store}',
  linkError: {
    title: "Couldn't open this link",
    damaged:
      'The link is incomplete or was changed. Ask the sender to share it again.',
    newerVersion:
      'The link was made with a newer version of Caromline. Update the app to open it.',
  },
  advertisement: 'Ad',
  moreGames: {
    loading: 'Loading games',
    unavailable: 'Unavailable',
    unavailableHint: 'Check your connection and try again.',
    empty: 'No games yet',
    emptyHint: 'Check back later.',
  },
};

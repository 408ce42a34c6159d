export const share = {
  failed: "Couldn't share. Try again.",
  linkOnly: "Couldn't send the picture. Sharing the link only.",
  sharedLayout: 'Shared layout',
  invitation: 'How would you play this layout?',
  senderPath: "Sender's path %{rank}: %{title}",
  cueBall: '%{ball} (cue ball)',
  openHint: 'Opening it replaces the balls on your table.',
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

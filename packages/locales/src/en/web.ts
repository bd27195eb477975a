export const web = {
  openApp: 'Open the app',
  continueInApp: {
    title: 'Continue in Save Search',
    body: 'This link opens in the app on your phone.',
  },
  notFound: {
    title: 'Page not found',
    body: 'This link is mistyped, or its owner has stopped sharing it.',
  },
};

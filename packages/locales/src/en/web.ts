export const web = {
  openApp: 'Open the app',
  notFound: {
    title: 'Page not found',
    body: 'This link is mistyped, or its owner has stopped sharing it.',
  },
};

export const common = {
  appName: 'Save Search',
};

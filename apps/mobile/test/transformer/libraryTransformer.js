const { transformSync } = require('esbuild');
const { transformWorklets } = require('./transformWorklets');

/** These pass worklets to Reanimated's hooks. In Jest, Reanimated runs its own worklets as plain functions. */
const WORKLET_PACKAGE_PATH = /@gorhom|@likashefqet|react-native-(drawer-layout|gesture-handler)/;
const WORKLET_USAGE = /worklet|useAnimated|useDerivedValue|Gesture\./;

/** Converts a library without Flow syntax to CommonJS, in a fraction of the time of React Native's Babel preset. */
module.exports = {
  process(source, filename) {
    const hasWorklets = WORKLET_PACKAGE_PATH.test(filename) && WORKLET_USAGE.test(source);
    const { code } = transformSync(hasWorklets ? transformWorklets(source, filename) : source, {
      loader: filename.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};

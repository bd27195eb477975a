const { TsJestTransformer } = require('ts-jest');
const { transformWorklets } = require('./transformWorklets');

const WORKLET_IMPORT = /from 'react-native-(reanimated|worklets|gesture-handler)'/;

/**
 * Runs the worklets plugin before ts-jest converts imports to CommonJS. In the reverse order a worklet
 * that reads `Platform.OS` captures the whole `react-native` module and evaluates every lazy getter.
 */
class WorkletsTransformer extends TsJestTransformer {
  process(source, filename, options) {
    const code = WORKLET_IMPORT.test(source) ? transformWorklets(source, filename) : source;
    return super.process(code, filename, options);
  }
}

module.exports = new WorkletsTransformer({ tsconfig: '<rootDir>/tsconfig.json' });

const DefaultSequencer = require('@jest/test-sequencer').default;

/**
 * With an empty cache, the first component test transforms about 2,000 files, and a second one beside it would repeat
 * that work. The other worker therefore runs the tests without components meanwhile.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const componentTests = sortedTests.filter(({ path }) => path.endsWith('.tsx'));
    const otherTests = sortedTests.filter(({ path }) => !path.endsWith('.tsx'));
    return [...componentTests.slice(0, 1), ...otherTests, ...componentTests.slice(1)];
  }
};

const DefaultSequencer = require('@jest/test-sequencer').default;

/**
 * With an empty cache, the first test of the whole app transforms about 2,000 files, and a component test beside it
 * would repeat that work. The other worker therefore runs the tests without components meanwhile.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstAppTests = sortedTests.filter(({ path }) => path.endsWith('App.test.tsx')).slice(0, 1);
    const testsWithoutComponents = sortedTests.filter(({ path }) => path.endsWith('.ts'));
    return [...new Set([...firstAppTests, ...testsWithoutComponents, ...sortedTests])];
  }
};

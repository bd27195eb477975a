const { transformSync } = require('@babel/core');

/** Runs only the worklets plugin, so the result keeps its types, JSX and imports. */
function transformWorklets(source, filename) {
  return transformSync(source, {
    filename,
    configFile: false,
    babelrc: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: ['react-native-worklets/plugin'],
  }).code;
}

module.exports = { transformWorklets };

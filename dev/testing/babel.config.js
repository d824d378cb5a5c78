module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    // Each test file loads the libraries anew, and uses few of the modules that they import.
    { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  ],
};

const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Like Metro, prefer a package's `react-native` entry point to `main`.
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: manifest =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });

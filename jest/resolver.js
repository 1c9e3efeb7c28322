const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves a package's entry point as Metro does. */
function filterPackage(manifest) {
  if (manifest.name === 'react-native') {
    // The Jest preset mocks subpaths that `exports` does not list.
    return {...manifest, exports: undefined};
  }
  const nativeEntry = manifest['react-native'];
  return typeof nativeEntry === 'string'
    ? {...manifest, main: nativeEntry}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {...options, packageFilter: filterPackage});

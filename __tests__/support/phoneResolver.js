const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

/** Resolves modules as React Native's preset does, except for three that need a device. */
module.exports = function resolveModule(request, options) {
  // The React Native build of Firestore needs XMLHttpRequest; the Node build uses gRPC.
  if (request === '@firebase/firestore') {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require'] });
  }
  // The CommonJS build evaluates every export of react-native, including DevMenu.
  if (request === '@gorhom/bottom-sheet') {
    return resolveReactNativeModule('@gorhom/bottom-sheet/src', options);
  }
  if (`${options.basedir}/${request}`.includes('react-native-worklets')) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return resolveReactNativeModule(request, { ...options, extensions });
  }
  return resolveReactNativeModule(request, options);
};

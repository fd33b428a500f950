const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

/** Resolves modules as React Native's preset does, except where Jest needs another build. */
module.exports = function resolveModule(request, options) {
  // The React Native build of Firestore needs XMLHttpRequest; the browser build sends the same
  // protocol through fetch. The Node build uses gRPC, whose stream the emulator can corrupt:
  // https://github.com/firebase/firebase-tools/issues/8654
  if (request === '@firebase/firestore') {
    return options.defaultResolver(request, { ...options, conditions: ['browser', 'require'] });
  }
  // These conditions select Firebase's CommonJS builds, which need no transform.
  if (/^@?firebase\//.test(request)) {
    const conditions = ['react-native', 'browser', 'require'];
    return options.defaultResolver(request, { ...options, conditions });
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

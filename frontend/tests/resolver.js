const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Firebase resolves to its Node builds, because its React Native builds need XMLHttpRequest.
module.exports = (request, options) => {
  const isFirebase = /^@?firebase\//.test(request);
  return resolveReactNative(request, isFirebase ? { ...options, conditions: ['node', 'require'] } : options);
};

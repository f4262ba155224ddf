const { withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB by default. The caches of a family's profiles could fill that and leave no room for
// the write queue.
const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};

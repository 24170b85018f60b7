const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total size on Android from its default of 6 MB, which a year of logs exceeds. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY);
    return {
      ...gradleConfig,
      modResults: [...otherProperties, { type: 'property', key: PROPERTY_KEY, value: String(megabytes) }],
    };
  });
};

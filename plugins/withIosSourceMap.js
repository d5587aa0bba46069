const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes an iOS release build write ios/main.jsbundle.map. Hermes then moves its debug information
 * from the bytecode to that file, as it does by default on Android.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return projectConfig;
  });
};

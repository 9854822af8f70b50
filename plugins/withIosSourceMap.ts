import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

/**
 * Makes the release bundling phase write a source map, as Gradle does by default. Hermes then
 * moves about 1 MB of debug information out of the shipped bytecode and into that map.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const releaseConfiguration = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      modConfig.modResults,
      { buildConfiguration: 'Release' },
    );
    // Xcode exports build settings to script phases as environment variables.
    releaseConfiguration.buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    return modConfig;
  });

export default withIosSourceMap;

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Makes a release build write its source map to ios/. Hermes then omits the debug information from
 * the bytecode, as it does on Android by default.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      modConfig.modResults,
      { targetName: modConfig.modRequest.projectName, buildConfiguration: 'Release' },
    );
    buildSettings.SOURCEMAP_FILE = '"$(PROJECT_DIR)/main.jsbundle.map"';
    return modConfig;
  });

export default withIosSourceMap;

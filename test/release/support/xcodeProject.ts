import { IOSConfig } from 'expo/config-plugins';

import { getGeneratedPath } from './generatedFiles';

export function readReleaseBuildSettings(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(getGeneratedPath('.'));
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
    buildConfiguration: 'Release',
  }).buildSettings;
}

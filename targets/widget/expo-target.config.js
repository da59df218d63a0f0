/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'SkimdropWidget',
  displayName: 'Skimdrop',
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': ['group.app.skimdrop'] },
};

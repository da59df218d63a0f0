import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const PATCHED_ON_CREATE = `override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }

  ${ON_CREATE}
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.setData(null)`;

/**
 * Makes `Linking.getInitialURL` return the link of this launch. After a process is killed, Android
 * recreates the activity with its original intent, and passes a new link to `onNewIntent` before
 * React Native can receive it. The app would load the old mix and lose the new one.
 */
const withCurrentLaunchLink: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error(`MainActivity lacks "${ON_CREATE}"`);

    if (!contents.includes(PATCHED_ON_CREATE)) {
      modConfig.modResults.contents = contents.replace(ON_CREATE, PATCHED_ON_CREATE);
    }
    return modConfig;
  });

export default withCurrentLaunchLink;

import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

/** iOS runs the extension in targets/widgets by itself. */
export function registerWidgets() {}

export async function publishSnapshot(snapshot) {
  const [appGroup] = Constants.expoConfig.ios.entitlements['com.apple.security.application-groups'];
  // As a string, because the extension reads it with `string(forKey:)`.
  new ExtensionStorage(appGroup).set('snapshot', JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}

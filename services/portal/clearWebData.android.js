import { requireNativeModule } from 'expo';

/** Android's web views share one lasting store, even when incognito. modules/web-data empties it. */
export const clearWebData = async () => requireNativeModule('WebData').clear();

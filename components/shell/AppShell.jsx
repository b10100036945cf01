import Ionicons from '@expo/vector-icons/Ionicons';
import { useLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BackendProvider } from '@/context/BackendProvider';
import { ThemeProvider } from '@/context/ThemeProvider';
import { followLanguage } from '@/services/language';
import { clearAfterVisit } from '@/services/portal/portalTraces';
import { storesReady } from '@/services/storage/createStore';
import { AfterLaunch } from './AfterLaunch';

preventAutoHideAsync();
Ionicons.loadFont();

/** What every screen stands in. It waits for the device's own data, and never for the network. */
export function AppShell({ children }) {
  const [isReady, setReady] = useState(false);
  const deviceLocales = useLocales();

  useEffect(followLanguage, [deviceLocales]);
  useEffect(clearAfterVisit, []);
  useEffect(() => {
    storesReady().then(() => {
      setReady(true);
      hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <BackendProvider>
          {children}
          <AfterLaunch />
        </BackendProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

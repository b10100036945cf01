import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

/** Between the keyboard and the app's own bars, a small phone would leave the portal's form no room. */
export const useKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());

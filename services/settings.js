import { createStore } from '@/services/storage/createStore';

export const APPEARANCES = ['system', 'light', 'dark'];
export const LANGUAGES = ['system', 'en', 'zh'];

export const useSettings = createStore({
  name: 'settings',
  initial: { appearance: 'system', colourBlind: false, language: 'system' },
});

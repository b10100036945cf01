import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '@/locales';
import { useSettings } from './settings';

function chosenLanguage() {
  const { language } = useSettings.getState();
  if (language !== 'system') return language;
  return getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en';
}

i18next.use(initReactI18next).init({
  resources,
  lng: chosenLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // Strings are only ever drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export function followLanguage() {
  if (i18next.language !== chosenLanguage()) i18next.changeLanguage(chosenLanguage());
}

useSettings.subscribe(followLanguage);

export { i18next };

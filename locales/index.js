import en from './en';
import zh from './zh';

// A feature's `rules` translate the English sentences of the schemas in domain/, so English has none.
const bundle = (features) => ({
  translation: features,
  rules: Object.assign({}, ...Object.values(features).map((feature) => feature.rules)),
});

export const resources = { en: bundle(en), zh: bundle(zh) };

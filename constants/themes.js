import { FONT_FAMILY } from './fontFamily';
import { PALETTES } from './palettes';
import { opacity, radius, size, space, typeScale } from './tokens';

const type = Object.fromEntries(
  Object.entries(typeScale).map(([variant, style]) => [variant, { ...style, fontFamily: FONT_FAMILY }]),
);

function themeFrom({ grounds, tones }, dark) {
  const inks = Object.fromEntries(Object.entries(tones).map(([name, { ink }]) => [name, ink]));
  const shadow = { boxShadow: `0 2px 8px ${grounds.shadow}` };
  return { dark, colors: { ...grounds, ...inks }, tones, type, shadow, space, radius, size, opacity };
}

const THEMES = {
  light: themeFrom(PALETTES.light, false),
  dark: themeFrom(PALETTES.dark, true),
  colourBlindLight: themeFrom(PALETTES.colourBlindLight, false),
  colourBlindDark: themeFrom(PALETTES.colourBlindDark, true),
};

export function themeFor({ dark, colourBlind }) {
  if (colourBlind) return dark ? THEMES.colourBlindDark : THEMES.colourBlindLight;
  return dark ? THEMES.dark : THEMES.light;
}

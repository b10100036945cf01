// A tone is an `ink` that reads at 4.5:1 on its own `soft` fill and on every ground of its palette.
const tone = (ink, soft) => ({ ink, soft });

const lightGrounds = {
  background: '#FAFAFA',
  header: '#FAF8F5',
  card: '#FFFFFF',
  fill: '#F1EFEC',
  border: '#E7E4E0',
  outline: '#8C8884',
  text: '#1A1A1A',
  muted: '#5F5C5A',
  onPrimary: '#FFFFFF',
  hero: '#912238',
  onHero: '#FFFFFF',
  scrim: 'rgba(26, 20, 20, 0.45)',
  shadow: 'rgba(40, 20, 20, 0.09)',
  pressed: 'rgba(0, 0, 0, 0.07)',
};

const darkGrounds = {
  background: '#19191B',
  header: '#222123',
  card: '#2A2A2D',
  fill: '#353639',
  border: '#3A3A3D',
  outline: '#85848A',
  text: '#F3F1F0',
  muted: '#B4B1B0',
  onPrimary: '#1A1416',
  hero: '#7A2034',
  onHero: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  pressed: 'rgba(255, 255, 255, 0.1)',
};

const lightTones = {
  primary: tone('#912238', '#F5E6E8'),
  neutral: tone(lightGrounds.muted, lightGrounds.fill),
  success: tone('#17694C', '#DFF1E8'),
  warning: tone('#7F4E00', '#FCEED5'),
  danger: tone('#B3261E', '#FCE7E5'),
  theory: tone('#8A2036', '#F7E1E5'),
  lab: tone('#115F4A', '#D8F0E6'),
  computer: tone('#1B4F94', '#DDEAFB'),
  practice: tone('#774700', '#FCEACB'),
  shared: tone('#5B3A9B', '#ECE5FA'),
};

const darkTones = {
  primary: tone('#F29AAB', '#46252D'),
  neutral: tone(darkGrounds.muted, darkGrounds.fill),
  success: tone('#7FD6B0', '#1D3A30'),
  warning: tone('#F0C07F', '#41331B'),
  danger: tone('#FF9F97', '#4A2422'),
  theory: tone('#FBC0CB', '#542832'),
  lab: tone('#9FE3C8', '#1B4236'),
  computer: tone('#B2D2FB', '#213A5C'),
  practice: tone('#F8D297', '#4C3917'),
  shared: tone('#D3C2FA', '#382D56'),
};

// Blue against orange stands in for green against red.
const colourBlindLightTones = {
  ...lightTones,
  primary: tone('#0069A5', '#E0F0FA'),
  success: tone('#005485', '#E0F0FA'),
  warning: tone('#665600', '#FAF4C4'),
  danger: tone('#A34400', '#FDE9DA'),
  theory: tone('#005485', '#D6EBF9'),
  lab: tone('#8A3B00', '#FDDFC6'),
  computer: tone('#333333', '#E2E2E2'),
  practice: tone('#5C5000', '#F8F2B4'),
  shared: tone('#80305F', '#F7E3EF'),
};

const colourBlindDarkTones = {
  ...darkTones,
  primary: tone('#6CC0EE', '#17384C'),
  success: tone('#89D0FF', '#17384C'),
  warning: tone('#F0E442', '#3E3A14'),
  danger: tone('#FFAB6E', '#4A2B14'),
  theory: tone('#A9DCFB', '#16425C'),
  lab: tone('#FFC79C', '#573012'),
  computer: tone('#EDEDED', '#424246'),
  practice: tone('#F3EC8A', '#454012'),
  shared: tone('#F0BBD9', '#4B2A3E'),
};

export const PALETTES = {
  light: { grounds: lightGrounds, tones: lightTones },
  dark: { grounds: darkGrounds, tones: darkTones },
  colourBlindLight: { grounds: { ...lightGrounds, hero: '#0069A5' }, tones: colourBlindLightTones },
  colourBlindDark: { grounds: { ...darkGrounds, hero: '#1C5172' }, tones: colourBlindDarkTones },
};

export const space = { hair: 1, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { xs: 8, sm: 10, md: 12, lg: 16, xl: 20, round: 999 };

export const size = {
  touch: 44,
  button: 50,
  chip: 34,
  edge: 4,
  dot: 6,
  iconSmall: 15,
  icon: 20,
  iconLarge: 24,
  iconHero: 36,
  emblem: 72,
  timeColumn: 52,
  gridRow: 58,
  gridGutter: 32,
  gridDay: 26,
  iconTiny: 11,
  textArea: 120,
  sheet: 560,
  column: 720,
  listPane: 380,
  wideFrom: 760,
};

export const opacity = { disabled: 0.45, pending: 0.7 };

const style = (fontSize, lineHeight, fontWeight) => ({ fontSize, lineHeight, fontWeight });

export const typeScale = {
  display: style(44, 50, '800'),
  title: style(26, 32, '800'),
  heading: style(19, 25, '700'),
  subheading: style(16, 22, '600'),
  body: style(15, 22, '500'),
  label: style(14, 19, '600'),
  caption: style(13, 18, '500'),
  small: style(11.5, 14, '600'),
  tiny: style(10, 12, '500'),
};

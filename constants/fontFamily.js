// Embedded in the phone apps by app.config.js. Chinese falls back to the system's typeface at the same weight.
export const FONT_FAMILY = 'Figtree';

// Redraws the app's icons from assets/mark.svg.
import sharp from 'sharp';
import { PALETTES } from '../constants/palettes.js';

const mark = () => sharp('assets/mark.svg', { density: 144 });

// Android masks the mark itself, so that copy keeps its wide margin.
await mark().resize(1024).png({ palette: true }).toFile('assets/mark.png');
await mark()
  .extract({ left: 324, top: 324, width: 1400, height: 1400 })
  .resize(1024)
  .flatten({ background: PALETTES.light.tones.primary.ink })
  .png({ palette: true })
  .toFile('assets/icon.png');

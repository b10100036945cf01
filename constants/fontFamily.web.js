import medium from '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf';
import semibold from '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf';
import bold from '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
import extraBold from '@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf';

// One family with four weights, which expo-font cannot declare on the web.
for (const [weight, url] of Object.entries({ 500: medium, 600: semibold, 700: bold, 800: extraBold })) {
  document.fonts.add(new FontFace('Figtree', `url(${url})`, { weight, display: 'swap' }));
}

export const FONT_FAMILY = 'Figtree, system-ui, sans-serif';

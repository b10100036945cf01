import { Toaster } from 'sonner-native';
import { useTheme } from '@/context/theme';

export function Toasts() {
  const { dark, type, colors, size, space } = useTheme();
  return (
    <Toaster
      theme={dark ? 'dark' : 'light'}
      position="bottom-center"
      offset={size.emblem + space.lg}
      toastOptions={{
        toastContainerStyle: { width: '100%', maxWidth: size.sheet, alignSelf: 'center' },
        style: {
          backgroundColor: colors.card,
          borderWidth: space.hair,
          borderColor: dark ? colors.outline : colors.border,
        },
        titleStyle: { ...type.label, color: colors.text },
        descriptionStyle: { ...type.caption, color: colors.muted },
      }}
    />
  );
}

import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@/context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const Badge = memo(function Badge({ label, icon, tone = 'neutral' }) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
      {icon && <Icon name={icon} size="iconSmall" color={tone} />}
      <AppText variant="small" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const useStyles = themedStyles(({ radius, space }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    minHeight: space.xl,
    paddingHorizontal: space.sm,
    borderRadius: radius.xs,
  },
  label: { flexShrink: 1, paddingVertical: space.xxs },
}));

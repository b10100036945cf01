import { View } from 'react-native';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Draws react-navigation's bottom tabs from each screen's `title` and `icon` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const active = index === state.index;
          const color = active ? 'primary' : 'muted';
          return (
            <Touchable key={route.key} role="tab" aria-selected={active} style={styles.tab} onPress={() => open(route)}>
              <Icon name={active ? icon : `${icon}-outline`} size="iconLarge" color={color} />
              <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </AppText>
              <View style={[styles.dot, active && styles.activeDot]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.sheet, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingTop: space.sm, paddingBottom: space.xs },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
  activeDot: { backgroundColor: colors.primary },
}));

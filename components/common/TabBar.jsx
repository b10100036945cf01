import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const Tab = memo(function Tab({ route, title, icon, active, navigation }) {
  const styles = useStyles();
  const color = active ? 'primary' : 'muted';

  function open() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable role="tab" aria-selected={active} style={styles.tab} onPress={open}>
      <Icon name={active ? icon : `${icon}-outline`} size="iconLarge" color={color} />
      <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <View style={[styles.dot, active && styles.activeDot]} />
    </Touchable>
  );
});

/** Draws react-navigation's bottom tabs from each screen's `title` and `icon` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          return <Tab key={route.key} {...{ route, title, icon, navigation }} active={index === state.index} />;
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

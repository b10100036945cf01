import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { router } from 'expo-router';

/**
 * Closes this screen and no other. After a slow call the user may have left already, or a 401 may have put sign-in on
 * top, and going back would then close the wrong screen. With nothing behind it, `fallback` takes its place.
 */
export function useLeave(fallback = '/') {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => {
    const stack = navigation.getState();
    const position = stack.routes.findIndex((route) => route.key === key);
    if (position > 0) navigation.dispatch({ ...StackActions.pop(), source: key, target: stack.key });
    else if (position === stack.index) router.replace(fallback);
  };
}

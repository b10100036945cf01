import { router, usePathname } from 'expo-router';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { onSignInNeeded } from '@/services/account/accountEvents';
import { signedInUser, useSession } from '@/services/account/session';

const SIGN_IN = '/account/sign-in';
const SIGN_IN_SCREENS = [SIGN_IN, '/account/sign-up', '/account/recover'];

const AccountContext = createContext(null);

/** Draws nothing. It is apart from the provider so that following the path re-renders nothing else. */
function SignInOn401() {
  const pathname = usePathname();
  const signingIn = useRef(false);
  useEffect(() => {
    signingIn.current = SIGN_IN_SCREENS.includes(pathname);
  }, [pathname]);
  useEffect(
    () =>
      onSignInNeeded(() => {
        if (signingIn.current) return;
        signingIn.current = true;
        router.push(SIGN_IN);
      }),
    [],
  );
  return null;
}

export function AccountProvider({ children }) {
  const ready = useSession((session) => session.ready);
  const user = useSession(signedInUser);
  const account = useMemo(
    () => ({
      ready,
      user,
      isAdmin: user?.role === 'admin',
      /** True when signed in. Otherwise opens sign-in, which comes back to the present screen. */
      requireSignIn() {
        if (!user) router.navigate(SIGN_IN);
        return user !== null;
      },
    }),
    [ready, user],
  );
  return (
    <AccountContext.Provider value={account}>
      {children}
      <SignInOn401 />
    </AccountContext.Provider>
  );
}

export const useAccount = () => useContext(AccountContext);

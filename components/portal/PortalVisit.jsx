import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '@/components/common/Loading';
import { rememberHost } from '@/services/portal/portalStore';
import { usePortalVisit } from '@/services/portal/usePortalVisit';
import { HostBar } from './HostBar';
import { HostGate } from './HostGate';
import { PortalView } from './PortalView';
import { useKeyboardShown } from './useKeyboardShown';
import { VisitStatus } from './VisitStatus';

export function PortalVisit({ portal, byHand, onByHand, onRead, onFail, onRestart, onChangeAddress }) {
  const view = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const isTyping = useKeyboardShown();
  const visit = usePortalVisit({ portal, byHand, onRead, onFail });
  if (!visit) return <Loading />;

  const { session, scripts, state } = visit;
  // A page that got past the check is taken off the screen at once, so nothing can be typed into it.
  const strayed = state.gate?.strayed;

  function trustHost() {
    rememberHost(session.confirmHost());
    if (strayed) onRestart();
  }

  return (
    <View style={styles.fill}>
      <HostBar
        place={state.place}
        onBack={canGoBack && !strayed ? () => view.current?.goBack() : undefined}
        onRestart={onRestart}
        onChangeAddress={onChangeAddress}
      />
      <View style={styles.fill}>
        {!strayed && (
          <PortalView
            ref={view}
            session={session}
            address={state.address}
            script={scripts.watch}
            desktop={portal.desktop}
            canGoBack={canGoBack}
            onCanGoBack={setCanGoBack}
          />
        )}
      </View>
      {!isTyping && (
        <VisitStatus
          state={state}
          byHand={byHand}
          onByHand={onByHand}
          onReadPage={() => view.current?.run(scripts.readNow)}
          onFetchAgain={() => view.current?.run(scripts.fetchAgain)}
          onRestart={onRestart}
        />
      )}
      {state.gate && <HostGate gate={state.gate} onTrust={trustHost} onStay={session.stayHere} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

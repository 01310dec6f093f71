import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { restartNetwork } from '../services/common/restartNetwork';
import { useDependencies } from './DependenciesContext';

const ConnectivityContext = createContext(true);

/** Tracks the network, and reconnects Firestore when the network or the app returns. */
export function ConnectivityProvider({ children }: PropsWithChildren): ReactElement {
  const { connectivity, firebase, crashReporter } = useDependencies();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    let wasOnline = true;
    let wasInBackground = false;
    const reconnectFirestore = (): void => void restartNetwork(firebase).catch(crashReporter.reportError);

    const unsubscribe = connectivity.subscribe((isNowOnline) => {
      if (isNowOnline && !wasOnline) reconnectFirestore();
      wasOnline = isNowOnline;
      setIsOnline(isNowOnline);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && wasInBackground) reconnectFirestore();
      if (appState !== 'inactive') wasInBackground = appState === 'background';
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [connectivity, crashReporter, firebase]);

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export function useIsOnline(): boolean {
  return use(ConnectivityContext);
}

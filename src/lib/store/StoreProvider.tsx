import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState as AppLifecycle } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createAppStore } from './appStore';
import { createFlightCache } from './flightCache';
import { FlightCacheContext } from './FlightCacheContext';
import { launchApp } from './launchActions';
import { StoreContext } from './useAppStore';
import { startWorkingCopyWriter } from './workingCopyWriter';

export function StoreProvider({ children }: PropsWithChildren) {
  const { storage } = useServices();
  const [flightCache] = useState(() => createFlightCache(storage));
  const [store] = useState(() => createAppStore(flightCache.storage));

  useEffect(() => {
    launchApp(store);
    const writer = startWorkingCopyWriter(store);
    const subscription = AppLifecycle.addEventListener('change', lifecycleState => {
      if (lifecycleState !== 'active') {
        writer.flush();
      }
    });
    return () => {
      subscription.remove();
      writer.stop();
    };
  }, [store]);

  return (
    <StoreContext value={store}>
      <FlightCacheContext value={flightCache}>{children}</FlightCacheContext>
    </StoreContext>
  );
}

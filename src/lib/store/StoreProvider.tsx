import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState as AppLifecycle } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createAppStore } from './appStore';
import { launchApp } from './launchActions';
import { StoreContext } from './useAppStore';
import { startWorkingCopyWriter } from './workingCopyWriter';

export function StoreProvider({ children }: PropsWithChildren) {
  const { storage } = useServices();
  const [store] = useState(() => createAppStore(storage));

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

  return <StoreContext value={store}>{children}</StoreContext>;
}

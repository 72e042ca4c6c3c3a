import { BrandCard } from '../../components/BrandCard';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { Section } from '../../components/Section';
import { APP_VERSION } from '../../lib/appInfo';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { updateSettings } from '../../lib/store/settingsActions';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';

export function DisclaimerScreen() {
  const store = useAppStore();
  const { isPhoneLandscape } = useLayoutClass();
  const isAfterUpdate = useAppState(state => state.settings.disclaimerAcceptedVersion !== '');

  function acceptDisclaimer(): void {
    runWithRetry(store, () => updateSettings(store, { disclaimerAcceptedVersion: APP_VERSION }));
  }

  return (
    <Screen>
      <ScrollContent>
        {!isPhoneLandscape && <BrandCard />}
        <Section
          title={
            isAfterUpdate
              ? `Updated to version ${APP_VERSION}. Please read this again.`
              : 'Before you fly'
          }
        >
          <DisclaimerCard />
        </Section>
      </ScrollContent>
      <ActionBar actions={[{ label: 'Accept', variant: 'primary', onPress: acceptDisclaimer }]} />
    </Screen>
  );
}

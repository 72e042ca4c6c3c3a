import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitContent } from '../../components/layout/SplitContent';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { APP_NAME, APP_VERSION } from '../../lib/appInfo';
import type { ScreenProps } from '../../navigation/routes';
import { EmailSection } from './EmailSection';
import { PreferenceSections } from './PreferenceSections';
import { useBackup } from './useBackup';
import { useImport } from './useImport';
import { useReset } from './useReset';
import { useSettingsEntries } from './useSettingsEntries';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const entries = useSettingsEntries();
  const { sendBackup, backupDialog } = useBackup();
  const { startImport, importDialog } = useImport();
  const { askToReset, resetDialog } = useReset(() => sendBackup('mail'));
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const { hasInvalidEmail, hasInvalidDensity, saveValidEntries } = entries;

  useEffect(
    () => navigation.addListener('beforeRemove', saveValidEntries),
    [navigation, saveValidEntries],
  );
  usePreventRemove(hasInvalidEmail || hasInvalidDensity, ({ data }) => setLeaveAction(data.action));

  function saveEntriesThenRun(action: () => void): void {
    saveValidEntries();
    action();
  }

  const leadingSections = (
    <>
      <Section
        title="Your data"
        footnote="Your records are on this phone only, and its own cloud backup leaves them out. Back up regularly."
      >
        <RowGroup>
          <LinkRow
            icon="email-outline"
            label="Email a backup"
            caption="Helicopters, flights and sent manifests"
            onPress={() => saveEntriesThenRun(() => sendBackup('mail'))}
          />
          <LinkRow
            icon="tray-arrow-up"
            label="Save a backup"
            caption="To your files or a cloud drive"
            onPress={() => saveEntriesThenRun(() => sendBackup('share'))}
          />
          <LinkRow
            icon="tray-arrow-down"
            label="Import a file"
            caption="A backup, a helicopter or a flight"
            onPress={() => saveEntriesThenRun(startImport)}
          />
        </RowGroup>
      </Section>
      <EmailSection entries={entries} />
    </>
  );

  const trailingSections = (
    <>
      <PreferenceSections entries={entries} />
      <Section title={APP_NAME}>
        <RowGroup>
          <LinkRow
            icon="information-outline"
            label="About"
            caption={`Version ${APP_VERSION}, disclaimer and sources`}
            onPress={() => saveEntriesThenRun(() => navigation.navigate('About'))}
          />
          <LinkRow
            icon="trash-can-outline"
            label="Reset all data"
            caption="Start again with an empty app"
            onPress={() => saveEntriesThenRun(askToReset)}
          />
        </RowGroup>
      </Section>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <SplitContent leading={leadingSections} trailing={trailingSections} />
      {backupDialog}
      {importDialog}
      {resetDialog}
      {leaveAction && (
        <ConfirmDialog
          title="Discard your entry?"
          message={`The ${hasInvalidEmail ? 'recipient email' : 'fuel density'} is not valid, so it is not saved.`}
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={() => setLeaveAction(null)}
          onConfirm={() => {
            setLeaveAction(null);
            navigation.dispatch(leaveAction);
          }}
        />
      )}
    </Screen>
  );
}

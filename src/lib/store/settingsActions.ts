import type { Settings } from '../records/settings';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';

/** The active ids change only together, through activateHelicopter and the flight actions. */
type SettingsChanges = Partial<Omit<Settings, 'activeHelicopterId' | 'activeFlightId'>>;

export function updateSettings(store: AppStore, changes: SettingsChanges): Promise<void> {
  return store.runExclusive(async state => {
    const settings = { ...state.settings, ...changes };
    await writeRecords(store.storage, { [state.settingsKey]: settings });
    store.setState({ settings });
  });
}

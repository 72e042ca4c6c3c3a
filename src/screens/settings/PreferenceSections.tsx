import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { NumberField } from '../../components/fields/NumberField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { UNITS_OPTIONS } from '../../components/fields/unitsOptions';
import { Section } from '../../components/Section';
import type { Settings } from '../../lib/records/settings';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { updateSettings } from '../../lib/store/settingsActions';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { getFuelDensityFormat } from '../../lib/units/numberFormats';
import type { SettingsEntries } from './useSettingsEntries';

const COLOR_SCHEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferenceSections({ entries }: { entries: SettingsEntries }) {
  const store = useAppStore();
  const settings = useAppState(state => state.settings);

  function saveChoice(changes: Partial<Pick<Settings, 'units' | 'colorScheme'>>): void {
    runWithRetry(store, () => updateSettings(store, changes));
  }

  function changeUnits(units: Settings['units']): void {
    // Typed text belongs to the previous unit.
    entries.saveValidEntries();
    entries.setDensityInput(null);
    saveChoice({ units });
  }

  return (
    <>
      <Section title="New helicopters" footnote="Existing helicopters keep their own.">
        <Card>
          <ChoiceField
            label="Default units"
            options={UNITS_OPTIONS}
            value={settings.units}
            onChange={changeUnits}
          />
          <NumberField
            key={settings.units}
            label="Default fuel density"
            format={getFuelDensityFormat(settings.units)}
            value={entries.densityInput ?? settings.fuelDensityKgPerL}
            onChange={entries.setDensityInput}
            onFocusChange={entries.saveValidEntries}
          />
        </Card>
      </Section>
      <Section title="Appearance">
        <Card>
          <SegmentedControl
            label="Appearance"
            options={COLOR_SCHEME_OPTIONS}
            value={settings.colorScheme}
            onChange={colorScheme => saveChoice({ colorScheme })}
          />
        </Card>
      </Section>
    </>
  );
}

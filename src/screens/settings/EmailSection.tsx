import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { Section } from '../../components/Section';
import { useAppState } from '../../lib/store/useAppStore';
import type { SettingsEntries } from './useSettingsEntries';

export function EmailSection({ entries }: { entries: SettingsEntries }) {
  const recipientEmail = useAppState(state => state.settings.recipientEmail);
  return (
    <Section title="Email">
      <Card>
        <TextField
          label="Recipient email"
          hint="Filled in when you send a manifest or a backup."
          value={entries.emailText ?? recipientEmail}
          error={entries.shownEmailError}
          onChange={entries.setEmailText}
          onBlur={entries.saveValidEntries}
          inputProps={{
            autoCapitalize: 'none',
            autoComplete: 'email',
            keyboardType: 'email-address',
            placeholder: 'Optional',
          }}
        />
      </Card>
    </Section>
  );
}

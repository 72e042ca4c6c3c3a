import { Fragment, useState } from 'react';
import LICENSES from '../../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/dialogs/Dialog';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatCount } from '../../lib/units/format';

type License = (typeof LICENSES)[number];

const MAX_LISTED_NAME_COUNT = 2;

function describeLicensedWorks({ notices }: License): string {
  const names = notices.flatMap(notice => notice.names);
  return names.length <= MAX_LISTED_NAME_COUNT
    ? names.join(', ')
    : formatCount(names.length, 'component');
}

export function LicenseSection() {
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  const closeDialog = () => setOpenLicense(null);
  return (
    <Section title="Font and open-source licences">
      <RowGroup>
        {LICENSES.map(license => (
          <LinkRow
            key={license.id}
            label={license.id}
            caption={describeLicensedWorks(license)}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </RowGroup>
      {openLicense && (
        <Dialog
          title={`${openLicense.id} licence`}
          onDismiss={closeDialog}
          actions={[{ label: 'Close', onPress: closeDialog }]}
        >
          {openLicense.notices.map(({ names, text }) => (
            <Fragment key={text}>
              <AppText role="heading" preset="label">
                {names.join(', ')}
              </AppText>
              <AppText preset="caption" color="textSecondary">
                {text}
              </AppText>
            </Fragment>
          ))}
        </Dialog>
      )}
    </Section>
  );
}

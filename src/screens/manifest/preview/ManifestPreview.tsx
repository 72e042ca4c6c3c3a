import type { PropsWithChildren } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EnvelopeChart } from '../../../components/charts/EnvelopeChart';
import { SplitContent } from '../../../components/layout/SplitContent';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { NoticeList } from '../../../components/status/NoticeList';
import type { Entry, Manifest } from '../../../lib/manifest/manifest';
import {
  describeAttachedLimit,
  describePreparation,
  SECTION_TITLES,
} from '../../../lib/manifest/manifestText';
import { EntryGrid } from './EntryGrid';
import { LoadItem } from './LoadItem';
import { ResultItem } from './ResultItem';
import { StateItem } from './StateItem';
import { TitleCard } from './TitleCard';

const CHART_HEIGHT = 190;

function EntryCard({ entries }: { entries: Entry[] }) {
  return (
    <Card>
      <EntryGrid entries={entries} />
    </Card>
  );
}

function Overview({ manifest, children }: PropsWithChildren<{ manifest: Manifest }>) {
  return (
    <>
      <TitleCard manifest={manifest} />
      {manifest.notices.length > 0 && <NoticeList notices={manifest.notices} />}
      {children}
      <Section title={SECTION_TITLES.states} footnote={describeAttachedLimit(manifest)}>
        <Card>
          <EnvelopeChart data={manifest.envelopeChart} height={CHART_HEIGHT} />
        </Card>
        <RowGroup>
          {manifest.states.map(row => (
            <StateItem key={row.label} row={row} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

function Details({ manifest }: { manifest: Manifest }) {
  const equipmentText = manifest.equipment
    .map(({ label, names }) => `${label}: ${names.join('; ')}`)
    .join('\n');
  return (
    <>
      <Section title={SECTION_TITLES.loads} footnote={equipmentText || undefined}>
        <RowGroup>
          {manifest.loads.map((row, index) => (
            <LoadItem key={index} row={row} />
          ))}
        </RowGroup>
      </Section>
      <Section title={SECTION_TITLES.performance}>
        <EntryCard entries={[...manifest.conditions, ...manifest.corrections]} />
        <RowGroup>
          {manifest.results.map(row => (
            <ResultItem key={row.label} row={row} />
          ))}
        </RowGroup>
      </Section>
      <Section title={SECTION_TITLES.fuel}>
        <EntryCard entries={manifest.fuel} />
      </Section>
      {manifest.leg.length > 0 && (
        <Section title={SECTION_TITLES.leg}>
          <EntryCard entries={manifest.leg} />
        </Section>
      )}
      <Section title={SECTION_TITLES.helicopter}>
        <EntryCard entries={manifest.helicopter} />
      </Section>
      <AppText preset="caption" color="textSecondary">
        {`${describePreparation(manifest)} Source: ${manifest.source}`}
      </AppText>
      <AppText preset="caption" color="textSecondary">
        {manifest.disclaimer}
      </AppText>
    </>
  );
}

/** The whole manifest in native views. children are shown below the title and the notices. */
export function ManifestPreview({ manifest, children }: PropsWithChildren<{ manifest: Manifest }>) {
  return (
    <SplitContent
      leading={<Overview manifest={manifest}>{children}</Overview>}
      trailing={<Details manifest={manifest} />}
    />
  );
}

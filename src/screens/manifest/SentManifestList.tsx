import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatUtcTime, formatVerdict } from '../../lib/manifest/manifestText';
import { getSentManifestKey } from '../../lib/storage/sentManifestKeys';
import type { SentManifestHistory } from './useSentManifests';

interface SentManifestListProps {
  history: SentManifestHistory;
  onOpen: (manifestKey: string) => void;
}

export function SentManifestList({ history, onOpen }: SentManifestListProps) {
  const { sentManifests, hasReadFailure, reloadHistory } = history;
  if (sentManifests.length === 0 && !hasReadFailure) {
    return null;
  }
  return (
    <Section title="Sent manifests">
      <RowGroup>
        {sentManifests.map(sentManifest => (
          <LinkRow
            key={sentManifest.id}
            icon="email-check-outline"
            label={`Sent ${formatUtcTime(sentManifest.sentAt)}`}
            caption={formatVerdict(sentManifest.manifest)}
            onPress={() => onOpen(getSentManifestKey(sentManifest))}
          />
        ))}
        {hasReadFailure && (
          <LinkRow
            icon="refresh"
            label="Try again"
            caption="Some sent manifests could not be read"
            onPress={reloadHistory}
          />
        )}
      </RowGroup>
    </Section>
  );
}

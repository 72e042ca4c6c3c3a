import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useShowMessage } from '../../components/MessageProvider';
import { StatusBanner } from '../../components/status/StatusBanner';
import { formatUtcTime, getVerdict } from '../../lib/manifest/manifestText';
import { createSentManifest, type SentManifest } from '../../lib/records/sentManifest';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { readSentManifest, recordResend } from '../../lib/store/sentManifestActions';
import { useAppStore } from '../../lib/store/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { ManifestPreview } from './preview/ManifestPreview';
import { SendBar } from './SendBar';
import { describeSend, useManifestComposer } from './useManifestComposer';

/** A manifest as it was sent, whatever has been edited since. */
export function SentManifestScreen({ navigation, route }: ScreenProps<'SentManifest'>) {
  const store = useAppStore();
  const { manifestKey } = route.params;
  // undefined while the record is read, and null when it is unreadable.
  const [sentManifest, setSentManifest] = useState<SentManifest | null>();
  const showMessage = useShowMessage();
  const { composeManifest, dialogs } = useManifestComposer();

  useEffect(() => {
    readSentManifest(store, manifestKey).then(setSentManifest);
  }, [store, manifestKey]);

  async function resendManifest({ flightId, manifest }: SentManifest): Promise<void> {
    if (await composeManifest(manifest)) {
      await runWithRetry(store, async () => {
        await recordResend(store, createSentManifest(flightId, manifest));
        showMessage(describeSend(manifest));
      });
    }
  }

  const subtitle = sentManifest ? formatUtcTime(sentManifest.sentAt) : undefined;
  return (
    <Screen
      header={<ScreenHeader title="Sent manifest" subtitle={subtitle} onBack={navigation.goBack} />}
      bottomColor={sentManifest ? 'surface' : 'background'}
    >
      {sentManifest && (
        <>
          <StatusBanner {...getVerdict(sentManifest.manifest)} />
          <ManifestPreview manifest={sentManifest.manifest} />
          <SendBar
            sendAction={{
              label: 'Resend',
              onPress: () => resendManifest(sentManifest),
            }}
          />
        </>
      )}
      {sentManifest === null && (
        <ScrollContent>
          <EmptyState
            icon="file-document-alert-outline"
            title="Could not open this manifest"
            message="The phone could not read the stored copy. Go back and open it again."
            actions={[{ label: 'Go back', onPress: navigation.goBack }]}
          />
        </ScrollContent>
      )}
      {dialogs}
    </Screen>
  );
}

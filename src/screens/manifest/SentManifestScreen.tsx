import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StatusBanner } from '../../components/status/StatusBanner';
import { formatUtcTime, getVerdict } from '../../lib/manifest/manifestText';
import type { SentManifest } from '../../lib/records/sentManifest';
import { readSentManifest } from '../../lib/store/sentManifestActions';
import { useAppStore } from '../../lib/store/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { ManifestPreview } from './preview/ManifestPreview';
import { SendBar } from './SendBar';
import { useSendManifest } from './useSendManifest';

/** A manifest as it was sent, whatever has been edited since. */
export function SentManifestScreen({ navigation, route }: ScreenProps<'SentManifest'>) {
  const store = useAppStore();
  const { manifestKey } = route.params;
  // undefined while the record is read, and null when it is unreadable.
  const [sentManifest, setSentManifest] = useState<SentManifest | null>();
  const { resendManifest, isSending, dialogs } = useSendManifest();

  useEffect(() => {
    readSentManifest(store, manifestKey).then(setSentManifest);
  }, [store, manifestKey]);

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
              isBusy: isSending,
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

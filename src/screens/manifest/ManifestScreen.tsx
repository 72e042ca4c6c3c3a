import { useMemo } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FlightStatusChip } from '../../components/flight/FlightStatusChip';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LimitSummaryBanner } from '../../components/status/LimitSummaryBanner';
import { StatusBanner } from '../../components/status/StatusBanner';
import { getFlightStatus } from '../../lib/flight/flightStatus';
import { createManifest } from '../../lib/manifest/createManifest';
import { getVerdict } from '../../lib/manifest/manifestText';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { useConfirmConditionsAction } from '../../lib/store/useConfirmConditionsAction';
import { useFlightEvaluation, useLimitSummary } from '../../lib/store/useFlightEvaluation';
import type { ScreenProps } from '../../navigation/routes';
import { ManifestPreview } from './preview/ManifestPreview';
import { SendBar } from './SendBar';
import { SentManifestList } from './SentManifestList';
import { useSendManifest } from './useSendManifest';
import { useSentManifests } from './useSentManifests';

const INPUT_SCREEN_NAMES = ['Loading', 'Performance', 'E6B'] as const;

export function ManifestScreen({ navigation }: ScreenProps<'Manifest'>) {
  const evaluation = useFlightEvaluation();
  const { helicopter, flight } = evaluation;
  const summary = useLimitSummary(evaluation);
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const manifest = useMemo(() => createManifest(evaluation, new Date()), [evaluation]);
  const confirmAction = useConfirmConditionsAction();
  const history = useSentManifests(flight.id);
  const { sendActiveFlight, isSending, dialogs } = useSendManifest(
    flight.id,
    history.reloadHistory,
  );

  if (hasInvalidEntry) {
    return (
      <>
        <LimitSummaryBanner summary={summary} />
        <ScrollContent>
          <EmptyState
            icon="file-document-alert-outline"
            title="Correct this to see the manifest"
            message={summary.notices.map(notice => notice.message).join('\n')}
            actions={INPUT_SCREEN_NAMES.map(screenName => ({
              label: `Open ${screenName}`,
              onPress: () => navigation.replace(screenName),
            }))}
          />
        </ScrollContent>
      </>
    );
  }

  const hasHelicopterChanged =
    flight.status === 'sent' && flight.checkedHelicopterUpdatedAt !== helicopter.updatedAt;
  const headline = manifest.isChecked ? summary.headline : getVerdict(manifest);

  return (
    <>
      <LimitSummaryBanner summary={{ ...summary, headline }} />
      <ManifestPreview manifest={manifest}>
        {hasHelicopterChanged && (
          <StatusBanner
            status="unknown"
            size="compact"
            isRounded
            message="The helicopter’s data has changed since the manifest was sent. This preview uses the new data."
          />
        )}
        <SentManifestList
          history={history}
          onOpen={manifestKey => navigation.navigate('SentManifest', { manifestKey })}
        />
      </ManifestPreview>
      <SendBar
        sendAction={{ label: 'Send', isBusy: isSending, onPress: sendActiveFlight }}
        priorAction={confirmAction}
      >
        <FlightStatusChip status={getFlightStatus(helicopter, flight)} />
      </SendBar>
      {dialogs}
    </>
  );
}

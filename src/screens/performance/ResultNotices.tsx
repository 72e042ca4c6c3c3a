import { Button } from '../../components/Button';
import { StatusBanner } from '../../components/status/StatusBanner';
import { HOVER_LABELS } from '../../lib/flight/checkHover';
import { isViolation } from '../../lib/flight/finding';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { formatConditions } from '../../lib/units/format';
import { NegativeAltitudeNote } from './Footnote';
import { useSetConditions } from './useSetConditions';

/** What qualifies the results and is shown neither by a card nor by the pinned banner. */
export function ResultNotices() {
  const { flight, findings, loadingFindings } = useFlightEvaluation();
  const setConditions = useSetConditions();
  const otherFindings = findings.filter(
    finding => !loadingFindings.includes(finding) && !(finding.kind in HOVER_LABELS),
  );
  return (
    <>
      {otherFindings.map(finding => (
        <StatusBanner
          key={finding.kind}
          status={isViolation(finding) ? 'exceeded' : 'caution'}
          message={finding.message}
          size="compact"
          isRounded
        />
      ))}
      {!flight.hasConfirmedConditions && (
        <Button
          label={`Confirm ${formatConditions(flight)}`}
          caption="or set the sliders to the most limiting site"
          onPress={() => setConditions({})}
        />
      )}
      <NegativeAltitudeNote pressureAltitudeFt={flight.pressureAltitudeFt} />
    </>
  );
}

import { Button } from '../../components/Button';
import { StatusBanner } from '../../components/status/StatusBanner';
import { HOVER_LABELS } from '../../lib/flight/checkHover';
import { isViolation } from '../../lib/flight/finding';
import { useConfirmConditionsAction } from '../../lib/store/useConfirmConditionsAction';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { NegativeAltitudeNote } from './Footnote';

/** What qualifies the results and is shown neither by a card nor by the pinned banner. */
export function ResultNotices() {
  const { flight, findings, loadingFindings } = useFlightEvaluation();
  const confirmAction = useConfirmConditionsAction();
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
      {confirmAction && (
        <Button {...confirmAction} caption="or set the sliders to the most limiting site" />
      )}
      <NegativeAltitudeNote pressureAltitudeFt={flight.pressureAltitudeFt} />
    </>
  );
}

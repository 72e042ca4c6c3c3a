import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Section } from '../../components/Section';
import { useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { formatConditions } from '../../lib/units/format';

const TITLE = 'Hover limit for maximum loads';
const OPTIONS = [
  { value: 'oge', label: 'OGE' },
  { value: 'ige', label: 'IGE' },
] as const;

export function HoverSection({ confirmAction }: { confirmAction: ButtonProps | null }) {
  const store = useAppStore();
  const { flight } = useFlightEvaluation();
  return (
    <Section
      title={TITLE}
      footnote={`At ${formatConditions(flight)}. Set the most limiting site on Performance.`}
    >
      <Card>
        {flight.hookLoadKg > 0 ? (
          <AppText>With a hook load, the OGE limit always applies.</AppText>
        ) : (
          <SegmentedControl
            label={TITLE}
            options={OPTIONS}
            value={flight.hoverLimitType}
            onChange={hoverLimitType => editActiveFlight(store, { hoverLimitType })}
          />
        )}
        {confirmAction && <Button {...confirmAction} />}
      </Card>
    </Section>
  );
}

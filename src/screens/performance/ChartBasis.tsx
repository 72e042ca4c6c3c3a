import { memo } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { FLIGHT_MANUAL } from '../../lib/aircraft/aircraftType';
import { describeChartConditions } from '../../lib/performance/describeChartConditions';
import type { AirIntake } from '../../lib/records/helicopter';
import { Footnote } from './Footnote';

/** What the charts assume, what they omit and where they come from. */
export const ChartBasis = memo(({ airIntake }: { airIntake: AirIntake }) => (
  <Section title="About the charts">
    <Card>
      <Footnote
        icon="weather-windy"
        text={`They assume no wind, ${describeChartConditions(airIntake)}. Hover is at take-off power, IGE at 5 ft. Climb is at Vy and maximum continuous power.`}
      />
      <Footnote text="Other supplements are not modelled. Floats, for example, cost 50 ft/min and set a minimum weight below 0 °C." />
      <Footnote
        icon="book-open-outline"
        text={`Traced from the ${FLIGHT_MANUAL.title}, ${FLIGHT_MANUAL.revision}. Confirm them against your own aircraft’s manual.`}
      />
    </Card>
  </Section>
));

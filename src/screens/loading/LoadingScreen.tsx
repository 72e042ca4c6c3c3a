import { Card } from '../../components/Card';
import { EnvelopeChart } from '../../components/charts/EnvelopeChart';
import { FlightNumberField } from '../../components/flight/FlightNumberField';
import { SplitContent } from '../../components/layout/SplitContent';
import { RowGroup } from '../../components/RowGroup';
import { LimitSummaryBanner } from '../../components/status/LimitSummaryBanner';
import { createEnvelopeChartData } from '../../lib/charts/envelopeChartData';
import { useFlightEvaluation, useLimitSummary } from '../../lib/store/useFlightEvaluation';
import { getLoadFormat } from '../../lib/units/numberFormats';
import { updateStationLoad } from '../../lib/weightBalance/loadedStations';

export function LoadingScreen() {
  const evaluation = useFlightEvaluation();
  const { helicopter, weightBalance } = evaluation;
  return (
    <>
      <LimitSummaryBanner summary={useLimitSummary(evaluation)} />
      <SplitContent
        leading={
          <Card>
            <EnvelopeChart
              data={createEnvelopeChartData(weightBalance, helicopter.units)}
              height={170}
            />
          </Card>
        }
        trailing={
          <RowGroup>
            {weightBalance.stations.map(station => (
              <FlightNumberField
                key={station.stationId}
                fieldId={`station:${station.stationId}`}
                layout="row"
                label={station.label}
                format={getLoadFormat(helicopter.units)}
                value={station.weightKg}
                getChanges={(weightKg, flight) => ({
                  stations: updateStationLoad(flight.stations, station, {
                    weightKg: weightKg ?? 0,
                  }),
                })}
              />
            ))}
          </RowGroup>
        }
      />
    </>
  );
}

import { BrandCard } from '../../components/BrandCard';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitContent } from '../../components/layout/SplitContent';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { FLIGHT_MANUAL } from '../../lib/aircraft/aircraftType';
import { CHART_RANGE } from '../../lib/aircraft/performanceTables';
import { APP_VERSION } from '../../lib/appInfo';
import { MAP_CREDITS } from '../../lib/map/mapCredits';
import { formatAltitude, formatSignedNumber, formatTemperature } from '../../lib/units/format';
import type { ScreenProps } from '../../navigation/routes';
import { LicenseSection } from './LicenseSection';
import { SourceRow, type SourceRowProps } from './SourceRow';

const { minOatC, maxIsaDeviationC, maxDensityAltitudeFt } = CHART_RANGE;

const FLIGHT_MANUAL_ROWS: SourceRowProps[] = [
  {
    title: 'Source',
    text: `Airbus Helicopters ${FLIGHT_MANUAL.title}, ${FLIGHT_MANUAL.revision}.`,
    caption:
      'Read from an uncontrolled copy. Airbus has neither licensed nor checked these tables. Compare the revision with your own manual.',
  },
  {
    title: 'Accuracy',
    text: 'The curves were traced from the charts by an AI model. A second model reading of 232 points agrees within 3 kg of hover weight, 20 ft of ceiling, 10 ft/min of climb and 0.2 kg/h of fuel.',
  },
  {
    title: 'Chart conditions',
    text: 'No wind. Hover is at take-off power, IGE at 5 ft. Climb is at Vy and maximum continuous power. The amber margins are the app’s, not the manual’s.',
  },
  {
    title: 'Chart limits',
    text: `From ${formatTemperature(minOatC)} to ISA ${formatSignedNumber(maxIsaDeviationC)}, and up to ${formatAltitude(maxDensityAltitudeFt)} density altitude. Outside a chart, nothing is extrapolated.`,
  },
];

const NAVIGATION_ROWS: SourceRowProps[] = [
  {
    title: 'Magnetic variation',
    text: 'World Magnetic Model WMM2025, by NOAA and the British Geological Survey',
    caption: 'Public domain · Valid from 2025 to 2029',
  },
  ...MAP_CREDITS.map(({ content, source, license, url }) => ({
    title: content,
    text: source,
    caption: `${license} · ${url.replace(/^https:\/\/(www\.)?/, '')}`,
  })),
];

function SourceGroup({ rows }: { rows: SourceRowProps[] }) {
  return (
    <RowGroup>
      {rows.map(row => (
        <SourceRow key={row.title} {...row} />
      ))}
    </RowGroup>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Screen
      header={
        <ScreenHeader
          title="About"
          subtitle={`Version ${APP_VERSION}`}
          onBack={navigation.goBack}
        />
      }
    >
      <SplitContent
        leading={
          <>
            <BrandCard />
            <Section title="Disclaimer">
              <DisclaimerCard />
            </Section>
            <Section title="Flight manual data">
              <SourceGroup rows={FLIGHT_MANUAL_ROWS} />
            </Section>
          </>
        }
        trailing={
          <>
            <Section
              title="Map and navigation data"
              footnote="The map is not an aeronautical chart: it has no terrain, obstacles or airspace."
            >
              <SourceGroup rows={NAVIGATION_ROWS} />
            </Section>
            <LicenseSection />
          </>
        }
      />
    </Screen>
  );
}

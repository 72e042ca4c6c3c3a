import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlightScreenName } from '../components/flight/flightScreens';
import { Screen } from '../components/layout/Screen';
import { useLayoutClass } from '../components/layout/useLayoutClass';
import { FlightEvaluationContext, useActiveEvaluation } from '../lib/store/useFlightEvaluation';
import { FlightBar } from './FlightBar';
import { FlightHeader } from './FlightHeader';
import { VisibilityLayout } from './VisibilityLayout';

/** The header, the bar and the evaluation that the four flight screens share. */
function FlightLayout({
  screenName,
  children,
}: PropsWithChildren<{ screenName: FlightScreenName }>) {
  const evaluation = useActiveEvaluation();
  const { isPhoneLandscape } = useLayoutClass();
  if (!evaluation) {
    throw new Error(`screenName=${screenName} requires an active flight`);
  }
  const subtitle = `${evaluation.helicopter.registration} · ${evaluation.flight.name}`;

  return (
    <Screen
      header={<FlightHeader screenName={screenName} subtitle={subtitle} />}
      bottomColor="surface"
    >
      <View style={[styles.fill, isPhoneLandscape && styles.barAtLeadingEdge]}>
        <View style={styles.fill}>
          <FlightEvaluationContext value={evaluation}>{children}</FlightEvaluationContext>
        </View>
        <FlightBar screenName={screenName} isVertical={isPhoneLandscape} />
      </View>
    </Screen>
  );
}

export function renderFlightLayout({
  route,
  children,
}: PropsWithChildren<{ route: { name: FlightScreenName } }>) {
  return (
    <VisibilityLayout>
      <FlightLayout screenName={route.name}>{children}</FlightLayout>
    </VisibilityLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  barAtLeadingEdge: { flexDirection: 'row-reverse' },
});

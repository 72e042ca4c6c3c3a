import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { StatusChip } from '../../components/status/StatusChip';
import type { ResultDescription } from '../../lib/flight/describeResults';
import { getResultLabel, ResultFigure } from './ResultFigure';

interface ResultHeadlineProps {
  title: string;
  description: ResultDescription;
}

/** A result and its margin, above a graph or a worked calculation. */
export function ResultHeadline({ title, description }: ResultHeadlineProps) {
  const { isNarrow, isPhoneLandscape, isLargeText } = useLayoutClass();
  return (
    <View accessible aria-label={getResultLabel(title, description)}>
      <AppText preset={isLargeText ? 'tick' : 'caption'} color="textSecondary">
        {title}
      </AppText>
      <View style={!isLargeText && styles.row}>
        <ResultFigure
          figure={description.figure}
          isCompact={isNarrow || isPhoneLandscape || isLargeText}
        />
        <View>
          <StatusChip status={description.status} text={description.marginText} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

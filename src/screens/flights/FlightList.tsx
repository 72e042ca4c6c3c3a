import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { COLUMN_STYLE } from '../../components/layout/ScrollContent';
import { SwipeToDelete } from '../../components/lists/SwipeToDelete';
import type { FlightListEntry } from '../../lib/flightList/flightList';
import { formatDateHeading } from '../../lib/flightList/formatDateHeading';
import type { Flight } from '../../lib/records/flight';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import type { FlightDialogState } from './FlightDialog';
import { FlightRow } from './FlightRow';

/** In screen heights. Every rendered row evaluates its flight. */
const RENDER_WINDOW_SIZE = 7;

interface FlightRowHandlers {
  onOpen: (flight: Flight) => void;
  onShowDialog: (state: FlightDialogState) => void;
}

interface FlightListItemProps extends FlightRowHandlers {
  entry: FlightListEntry;
  /** Null unless the flight is the first of its date. */
  dateHeading: string | null;
  isLastOfDate: boolean;
}

/** The items of one date join into a card. */
const FlightListItem = memo(
  ({ entry, dateHeading, isLastOfDate, onOpen, onShowDialog }: FlightListItemProps) => {
    const showActions = () => onShowDialog({ ...entry, kind: 'actions' });
    return (
      <View>
        {dateHeading !== null && (
          <AppText
            role="heading"
            preset="captionStrong"
            color="textSecondary"
            style={styles.heading}
          >
            {dateHeading}
          </AppText>
        )}
        <SwipeToDelete
          itemName={entry.flight.name}
          onDelete={() => onShowDialog({ ...entry, kind: 'delete' })}
          style={[dateHeading !== null && styles.firstOfDate, isLastOfDate && styles.lastOfDate]}
        >
          {isSwiped => (
            <>
              {dateHeading === null && <Divider bold horizontalInset />}
              <FlightRow
                entry={entry}
                isDisabled={isSwiped}
                onPress={entry.helicopter ? () => onOpen(entry.flight) : showActions}
                onShowActions={showActions}
              />
            </>
          )}
        </SwipeToDelete>
      </View>
    );
  },
);

interface FlightListProps extends FlightRowHandlers {
  entries: FlightListEntry[];
  /** A new query scrolls the list to its start. */
  query: string;
  header: ReactElement;
  emptyState: ReactElement;
}

export function FlightList({
  entries,
  query,
  header,
  emptyState,
  onOpen,
  onShowDialog,
}: FlightListProps) {
  const listRef = useRef<FlatList<FlightListEntry>>(null);
  const onOpenRef = useRef(onOpen);
  // Stable, so that a keystroke in the search field renders no row again.
  const openFlight = useCallback((flight: Flight) => onOpenRef.current(flight), []);

  useEffect(() => {
    onOpenRef.current = onOpen;
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item, index }: { item: FlightListEntry; index: number }) {
    const { date } = item.flight;
    const isFirstOfDate = entries[index - 1]?.flight.date !== date;
    return (
      <FlightListItem
        onOpen={openFlight}
        onShowDialog={onShowDialog}
        entry={item}
        dateHeading={isFirstOfDate ? formatDateHeading(date, new Date()) : null}
        isLastOfDate={entries[index + 1]?.flight.date !== date}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.flight.id}
      renderItem={renderItem}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1 },
  heading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  firstOfDate: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastOfDate: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.sm,
  },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeFurtherNotices, type LimitSummary } from '../../lib/flight/limitSummary';
import { useColors } from '../../lib/theme/ColorsContext';
import { formatCount } from '../../lib/units/format';
import type { ButtonProps } from '../Button';
import { Dialog } from '../dialogs/Dialog';
import { useLayoutClass } from '../layout/useLayoutClass';
import { Touchable } from '../Touchable';
import { NoticeList } from './NoticeList';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusBanner } from './StatusBanner';
import { useAnnouncement } from './useAnnouncement';

interface LimitSummaryBannerProps {
  summary: LimitSummary;
  /** Actions that resolve a notice, offered below the list of notices. */
  actions?: ButtonProps[];
}

/**
 * The pinned verdict. A green headline never stands alone while there is a notice: the most severe
 * one shows below it. A tap lists them all.
 */
export function LimitSummaryBanner({
  summary: { headline, notices },
  actions = [],
}: LimitSummaryBannerProps) {
  const colors = useColors();
  const [isListOpen, setIsListOpen] = useState(false);
  const { isNarrow, isLargeText } = useLayoutClass();
  const secondLine = notices[0]?.status === headline.status ? undefined : notices[0];
  const closeList = () => setIsListOpen(false);

  useAnnouncement(secondLine ? `${headline.message}. ${secondLine.message}` : headline.message);

  return (
    <>
      <Touchable
        testID="limit-summary"
        accessibilityHint="Lists every warning and caution"
        onPress={() => setIsListOpen(true)}
        style={[
          styles.banner,
          { backgroundColor: colors[STATUS_APPEARANCES[headline.status].fill] },
        ]}
      >
        <StatusBanner {...headline} size={isNarrow || isLargeText ? 'compact' : 'regular'} />
        {secondLine && (
          <StatusBanner
            status={secondLine.status}
            message={secondLine.message}
            detail={describeFurtherNotices(notices)}
            size="compact"
          />
        )}
      </Touchable>
      {isListOpen && (
        <Dialog
          title={
            notices.length > 0
              ? `${formatCount(notices.length, 'item')} to check`
              : 'No warnings or cautions'
          }
          onDismiss={closeList}
          actions={[
            { label: 'Close', onPress: closeList },
            ...actions.map(action => ({
              ...action,
              onPress: () => {
                closeList();
                action.onPress();
              },
            })),
          ]}
        >
          <NoticeList notices={notices.length > 0 ? notices : [headline]} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { justifyContent: 'center' } });

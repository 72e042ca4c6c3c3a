import { useState } from 'react';
import { describeFurtherNotices, type LimitSummary } from '../../lib/flight/limitSummary';
import { formatCount } from '../../lib/units/format';
import type { ButtonProps } from '../Button';
import { Dialog } from '../dialogs/Dialog';
import { useLayoutClass } from '../layout/useLayoutClass';
import { Touchable } from '../Touchable';
import { NoticeList } from './NoticeList';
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
  const [isListOpen, setIsListOpen] = useState(false);
  const { isNarrow, isLargeText } = useLayoutClass();
  const secondLine = headline.status === 'exceeded' ? undefined : notices[0];
  const closeList = () => setIsListOpen(false);

  useAnnouncement(secondLine ? `${headline.message}. ${secondLine.message}` : headline.message);

  return (
    <>
      <Touchable
        testID="limit-summary"
        accessibilityHint="Lists every warning and caution"
        onPress={() => setIsListOpen(true)}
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

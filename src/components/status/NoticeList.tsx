import { StyleSheet, View } from 'react-native';
import type { LimitNotice } from '../../lib/flight/limitNotices';
import { SPACING } from '../../lib/theme/metrics';
import { StatusBanner } from './StatusBanner';

export function NoticeList({ notices }: { notices: Pick<LimitNotice, 'status' | 'message'>[] }) {
  return (
    <View style={styles.list}>
      {notices.map(({ status, message }, index) => (
        <StatusBanner key={index} status={status} message={message} size="compact" isRounded />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });

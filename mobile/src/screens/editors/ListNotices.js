import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import OfflineBanner from '../shared/OfflineBanner';
import FailedWritesBanner from '../sync/FailedWritesBanner';

/** The header of an editable list: children, the offline banner and the rejected writes. */
export default function ListNotices({ children, ...failedWritesProps }) {
  return (
    <View style={styles.notices}>
      {children}
      <OfflineBanner />
      <FailedWritesBanner {...failedWritesProps} />
      {/* Adds a gap below the last notice, and none when there is no notice. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});

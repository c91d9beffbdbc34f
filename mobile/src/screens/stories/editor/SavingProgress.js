import { StyleSheet } from 'react-native';
import { EmptyState, ProgressBar, ScreenFrame } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';
import { spacing } from '../../../theme';

/** Replaces the editor while files are copied, because an edit made meanwhile would be lost. */
export default function SavingProgress({ fraction }) {
  const title = useLocale().translate('stories.details.saving');
  useAndroidBack(true);
  return (
    <ScreenFrame body="fixed">
      <EmptyState icon="images" title={title}>
        <ProgressBar label={title} fraction={fraction} style={styles.bar} />
      </EmptyState>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.lg },
});

import { StyleSheet, View } from 'react-native';
import { Button, StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';

const COLUMN_WIDTH = 220;
// Without the button's padding and icon.
const COLUMN_LABEL_WIDTH = COLUMN_WIDTH - 66;

/**
 * A row below the message, or a column beside it. A button without its handler is disabled, and a
 * single message has neither Back nor Next.
 */
export default function ReaderControls({ isReadingAloud, onToggleReading, onBack, onNext }) {
  const { translate } = useLocale();
  const { isLandscape, isTablet } = useLayout();
  const isColumn = isLandscape && !isTablet;
  const hasOtherMessages = Boolean(onBack ?? onNext);
  const Control = isColumn ? Button : StackedButton;
  const labels = {
    back: translate('common.back'),
    next: translate('common.next'),
    read: translate('messages.readAloud'),
    stop: translate('messages.stopReading'),
  };
  const sharedProps = {
    variant: 'tinted',
    fittedText: Object.values(labels).join(' '),
    ...(Control === Button && { availableWidth: COLUMN_LABEL_WIDTH }),
  };

  return (
    <View style={isColumn ? styles.column : styles.row}>
      {hasOtherMessages && (
        <Control
          {...sharedProps}
          icon="chevron-back"
          label={labels.back}
          isDisabled={!onBack}
          onPress={onBack}
        />
      )}
      <Control
        {...sharedProps}
        variant="primary"
        icon={isReadingAloud ? 'stop' : 'volume-high'}
        label={isReadingAloud ? labels.stop : labels.read}
        onPress={onToggleReading}
      />
      {hasOtherMessages && (
        <Control
          {...sharedProps}
          icon="chevron-forward"
          label={labels.next}
          isDisabled={!onNext}
          onPress={onNext}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { width: COLUMN_WIDTH, maxHeight: 480, gap: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { Button, StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme';

/** A row below the message, or a column beside it. A button without its handler is disabled. */
export default function ReaderControls({ isReadingAloud, onToggleReading, onBack, onNext }) {
  const { translate } = useLocale();
  const { isLandscape, isTablet } = useLayout();
  const Control = isLandscape && !isTablet ? Button : StackedButton;
  const sharedProps = { variant: 'tinted', maxScale: 1.2, hasRepeatGuard: true };

  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <Control
        {...sharedProps}
        icon="chevron-back"
        label={translate('common.back')}
        isDisabled={!onBack}
        onPress={onBack}
      />
      <Control
        {...sharedProps}
        variant="primary"
        icon={isReadingAloud ? 'stop' : 'volume-high'}
        label={translate(isReadingAloud ? 'messages.stopReading' : 'messages.readAloud')}
        onPress={onToggleReading}
      />
      <Control
        {...sharedProps}
        icon="chevron-forward"
        label={translate('common.next')}
        isDisabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { width: 200, maxHeight: 480, gap: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { ButtonSurface, Icon, ScaledText, StackedButton } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../theme';
import ReplyButton from '../replies/ReplyButton';

/** A half-width button for a phone. A low maxScale preserves height for the note. */
function HalfWidthButton({ label, icon, fittedText, onPress }) {
  const { isSmall } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  return (
    <ButtonSurface
      label={label}
      variant="outline"
      borderRadius={radius.sheet}
      onLayout={handleLayout}
      onPress={onPress}
      style={styles.halfWidthButton}
    >
      <Icon name={icon} size={isSmall ? 22 : 28} />
      <ScaledText
        weight="semibold"
        align="center"
        maxScale={isSmall ? 1 : 1.2}
        fittedText={fittedText}
        availableWidth={width - 2 * spacing.sm}
      >
        {label}
      </ScaledText>
    </ButtonSurface>
  );
}

/** Please call me, Say something and Okay. A reply without its handler is left out. */
export default function NoteActions({ onRequestCall, onRecord, onAcknowledge }) {
  const { translate } = useLocale();
  const { isTablet, isLandscape } = useLayout();
  const replies = [
    {
      icon: 'call',
      label: translate('prompts.replies.actions.call_request'),
      onPress: onRequestCall,
    },
    { icon: 'mic', label: translate('prompts.replies.actions.voice'), onPress: onRecord },
  ].filter(({ onPress }) => onPress);
  const acknowledgeAction = {
    icon: 'checkmark',
    label: translate('prompts.replies.okay'),
    onPress: onAcknowledge,
  };
  // Each label is measured as one word, because a second line would take height from the note.
  const fittedText = replies.map(({ label }) => label.replace(/[ -]/g, '\u00A0')).join(' ');
  const stackedProps = { shape: 'answer', fittedText };
  const ReplyControl = isTablet ? StackedButton : HalfWidthButton;
  const isOneRow = isTablet && isLandscape;

  return (
    <View style={{ gap: isTablet ? spacing.xl : spacing.lg }}>
      <View style={[styles.row, isTablet && styles.tabletRow]}>
        {replies.map((reply) => (
          <ReplyControl key={reply.icon} variant="outline" {...stackedProps} {...reply} />
        ))}
        {isOneRow && <StackedButton variant="primary" {...stackedProps} {...acknowledgeAction} />}
      </View>
      {!isOneRow && <ReplyButton {...acknowledgeAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  tabletRow: { minHeight: 168, gap: spacing.xl },
  halfWidthButton: { flex: 1, padding: spacing.sm },
});

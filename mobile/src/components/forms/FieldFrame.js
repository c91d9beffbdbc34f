import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import ScaledText from '../text/ScaledText';
import FieldError from './FieldError';

/** The label above a control, and its error or hint below. */
export default function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <ScaledText variant="secondary" weight="semibold" color="secondaryText">
          {label}
        </ScaledText>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <ScaledText variant="secondary" color="secondaryText">
          {hint}
        </ScaledText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

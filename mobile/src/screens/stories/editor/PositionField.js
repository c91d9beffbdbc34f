import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, FieldFrame, TextField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';

/** Asks for a position from 1 to slideCount, and calls onMove with its index. */
export default function PositionField({ slideCount, onMove }) {
  const { translate } = useLocale();
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);
  const label = translate('stories.slides.position', { slideCount });

  function submitPosition() {
    const position = Number(text);
    const isValid = Number.isInteger(position) && position >= 1 && position <= slideCount;
    setHasError(!isValid);
    if (isValid) onMove(position - 1);
  }

  return (
    <FieldFrame
      label={label}
      error={hasError ? translate('stories.slides.invalidPosition', { slideCount }) : null}
    >
      <View style={styles.row}>
        <TextField
          label={label}
          isLabelHidden
          inputMode="numeric"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitPosition}
          style={styles.input}
        />
        <Button
          variant="tinted"
          shape="compact"
          label={translate('stories.slides.move')}
          onPress={submitPosition}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
});

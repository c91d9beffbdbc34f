import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { View } from 'react-native';
import { FooterRegistrationContext } from '../../context/SnackbarContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';

/** A View at the window's bottom edge. The snackbar stays above it while its screen has focus. */
export default function PinnedFooter({ onLayout, ...viewProps }) {
  const registerFooter = useContext(FooterRegistrationContext);
  const [{ height }, measureSize] = useMeasuredSize();
  useFocusEffect(useCallback(() => registerFooter({ height }), [registerFooter, height]));

  function handleLayout(event) {
    measureSize(event);
    onLayout?.(event);
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}

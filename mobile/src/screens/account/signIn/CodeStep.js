import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { spacing } from '../../../theme';
import CodeForm from './CodeForm';

const SIGN_IN_CODE_LENGTH = 6;

export default function CodeStep({ email, onSendCode, onEditEmail }) {
  const { translate } = useLocale();
  const { shouldStack, sizeClass } = useLayout();
  const { verifySignInCode } = useSession();
  const showSnackbar = useSnackbar();
  const [resendCount, setResendCount] = useState(0);
  const isNarrow = shouldStack || sizeClass === 'compact';
  const editButtonProps = { label: translate('account.signIn.changeEmail'), onPress: onEditEmail };

  const [resendCode, isResending] = useAsyncAction(async () => {
    await onSendCode(email);
    setResendCount((count) => count + 1);
    showSnackbar({ message: translate('account.signIn.codeResent') });
  });

  return (
    <>
      <View style={styles.recipient}>
        <View style={styles.recipientText}>
          <ScaledText variant="secondary" color="secondaryText">
            {translate('account.signIn.codeSent')}
          </ScaledText>
          <ScaledText variant="secondary" weight="medium">
            {email}
          </ScaledText>
        </View>
        {!isNarrow && <IconButton icon="create-outline" {...editButtonProps} />}
      </View>
      <CodeForm
        key={resendCount}
        label={translate('account.signIn.code')}
        length={SIGN_IN_CODE_LENGTH}
        onSubmit={(code) => verifySignInCode(email, code)}
      />
      <Button
        variant="text"
        shape="compact"
        label={translate('account.signIn.resendCode')}
        isLoading={isResending}
        onPress={resendCode}
      />
      {isNarrow && <Button variant="text" shape="compact" {...editButtonProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  recipient: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  recipientText: { flex: 1 },
});

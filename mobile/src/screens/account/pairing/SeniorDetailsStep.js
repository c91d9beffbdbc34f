import { StyleSheet } from 'react-native';
import {
  DeviceIllustration,
  FormTextField,
  ScaledText,
  ScreenFrame,
  SubmitFooter,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { useRequestForm } from '../../../hooks/forms/useRequestForm';
import { spacing } from '../../../theme';
import LanguageField from '../LanguageField';

export default function SeniorDetailsStep({ senior, progress, onBack, onSubmit }) {
  const { language, translate } = useLocale();
  const limits = useFieldLimits('PairingCodeRequest');
  const { control, formState, submitForm } = useRequestForm({
    defaultValues: {
      displayName: senior?.displayName ?? '',
      language: senior?.language ?? language,
    },
    onSubmit,
  });
  useDiscardGuard(formState.isDirty);

  const footer = (
    <SubmitFooter
      control={control}
      label={translate('account.pairing.createCode')}
      onPress={submitForm}
    />
  );

  return (
    <ScreenFrame
      title={translate('account.pairing.title')}
      footer={footer}
      onBack={onBack}
      contentStyle={styles.form}
    >
      {progress}
      <DeviceIllustration icon="link" tone="accent" />
      <ScaledText color="secondaryText" align="center">
        {translate(
          senior?.isPaired ? 'account.pairing.replaceIntroduction' : 'account.pairing.introduction',
        )}
      </ScaledText>
      <FormTextField
        control={control}
        name="displayName"
        limits={limits.displayName}
        label={translate('account.pairing.seniorName')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!senior}
        enterKeyHint="done"
      />
      <LanguageField control={control} label={translate('account.pairing.seniorLanguage')} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});

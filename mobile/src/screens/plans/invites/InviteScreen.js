import { StyleSheet } from 'react-native';
import { IconText, ScreenFrame, SubmitFooter } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useRequestForm } from '../../../hooks/forms/useRequestForm';
import { usePlanGate } from '../../../hooks/plans/usePlanGate';
import { useSentInvites } from '../../../hooks/plans/useSentInvites';
import { spacing } from '../../../theme';
import EmailField from '../../account/EmailField';
import LanguageField from '../../account/LanguageField';
import OfflineBanner from '../../shared/OfflineBanner';

/** `route.params.email` fills in the address, to send an invite again. */
export default function InviteScreen({ navigation, route }) {
  const { language, translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { openPlanOffer } = usePlanGate();
  const { sendInvite } = useSentInvites();

  async function sendOrOfferPlan(fields) {
    try {
      const { isInviteeSenior } = await sendInvite(fields);
      showSnackbar(
        isInviteeSenior
          ? { tone: 'info', message: translate('plans.invite.sentToSenior') }
          : { message: translate('plans.invite.sent') },
      );
    } catch (error) {
      if (error.code === 'plan_required') openPlanOffer();
      throw error;
    }
  }

  const { control, formState, submitForm } = useRequestForm({
    defaultValues: { email: route.params?.email ?? '', language },
    errorField: 'email',
    onSubmit: sendOrOfferPlan,
  });
  const { allowRemoval } = useDiscardGuard(Boolean(formState.dirtyFields.email));

  async function sendAndClose() {
    if (!(await submitForm())) return;
    allowRemoval();
    navigation.goBack();
  }

  const footer = (
    <SubmitFooter label={translate('plans.invite.send')} control={control} onPress={sendAndClose} />
  );

  return (
    <ScreenFrame title={translate('plans.invite.title')} footer={footer} contentStyle={styles.form}>
      <OfflineBanner message={translate('plans.offline')} />
      <EmailField
        control={control}
        label={translate('plans.invite.email')}
        onSubmitEditing={sendAndClose}
      />
      <LanguageField control={control} label={translate('plans.invite.language')} />
      <IconText icon="people">{translate('plans.invite.introduction')}</IconText>
      <IconText icon="time">{translate('plans.invite.lifetime')}</IconText>
      <IconText icon="tablet-portrait">{translate('plans.invite.seniorNote')}</IconText>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});

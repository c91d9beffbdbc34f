import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChoiceGroup,
  FieldFrame,
  FormTextField,
  IconText,
  ScaledText,
  ScreenFrame,
  SubmitFooter,
} from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSetGuestLanguage } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { useProfile } from '../../hooks/account/useProfile';
import { useFieldLimits } from '../../hooks/forms/useFieldLimits';
import { useRequestForm } from '../../hooks/forms/useRequestForm';
import { useReceivedInvites } from '../../hooks/plans/useReceivedInvites';
import { spacing } from '../../theme';
import EnrolmentInviteField from '../plans/invites/EnrolmentInviteField';
import LanguageField from './LanguageField';

const ROLE_ICONS = { family: 'people', senior: 'glasses' };

function RoleField({ control }) {
  const { translate } = useLocale();
  const { field } = useController({ control, name: 'role' });
  const label = translate('account.enrol.role');
  const options = Object.entries(ROLE_ICONS).map(([role, icon]) => ({
    value: role,
    icon,
    label: translate(`account.enrol.roles.${role}.title`),
    subtitle: translate(`account.enrol.roles.${role}.description`),
  }));
  return (
    <FieldFrame label={label}>
      <ChoiceGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export default function EnrolScreen({ route }) {
  const { language, translate } = useLocale();
  const setGuestLanguage = useSetGuestLanguage();
  const { signOut } = useSession();
  const { updateProfile } = useProfile();
  const limits = useFieldLimits('ProfileWrite');
  const receivedInvites = useReceivedInvites();
  // An invite is for a family member; a senior joins by pairing.
  const isInvited = receivedInvites.invites.length > 0;
  const { control, submitForm } = useRequestForm({
    defaultValues: { displayName: '', language, role: 'family' },
    onSubmit: (fields) => updateProfile(isInvited ? { ...fields, role: 'family' } : fields),
  });

  const footer = (
    <SubmitFooter control={control} label={translate('common.continue')} onPress={submitForm} />
  );

  return (
    <ScreenFrame
      title={translate('account.enrol.title')}
      footer={footer}
      contentStyle={styles.form}
    >
      <ScaledText color="secondaryText">{translate('account.enrol.introduction')}</ScaledText>
      <EnrolmentInviteField
        control={control}
        receivedInvites={receivedInvites}
        linkedInviteId={route.params?.inviteId}
      />
      <FormTextField
        control={control}
        name="displayName"
        limits={limits.displayName}
        label={translate('account.yourName')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoFocus
        enterKeyHint="done"
      />
      <LanguageField
        control={control}
        label={translate('account.language')}
        onChange={setGuestLanguage}
      />
      {!isInvited && !receivedInvites.isLoading && <RoleField control={control} />}
      {isInvited && (
        <IconText icon="tablet-portrait">{translate('plans.enrolment.seniorNote')}</IconText>
      )}
      <Button
        variant="text"
        shape="compact"
        label={translate('account.signIn.changeEmail')}
        onPress={signOut}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});

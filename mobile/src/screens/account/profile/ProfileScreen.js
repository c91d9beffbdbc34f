import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  ChoiceField,
  FormTextField,
  RowGroup,
  ScreenFrame,
  SubmitFooter,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useProfile } from '../../../hooks/account/useProfile';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { useRequestForm } from '../../../hooks/forms/useRequestForm';
import { spacing } from '../../../theme';
import DeleteAccountRow from '../../privacy/DeleteAccountRow';
import LanguageField from '../LanguageField';
import ProfilePhotoPicker from './ProfilePhotoPicker';
import SignOutOthersRow from './SignOutOthersRow';
import SignOutRow from './SignOutRow';

function RelationshipField({ control }) {
  const { translate, describeRelationship } = useLocale();
  const relationships = useFieldLimits('Relationship').enum;
  const { field } = useController({ control, name: 'relationship' });
  const options = [...relationships, null].map((relationship) => ({
    value: relationship,
    label: translate(`family.relationships.${relationship ?? 'none'}`),
  }));
  const hint = field.value
    ? translate('account.profile.relationshipPreview', {
        relationship: describeRelationship(field.value),
      })
    : translate('account.profile.relationshipHint');

  return (
    <ChoiceField
      label={translate('account.profile.relationship')}
      hint={hint}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export default function ProfileScreen({ navigation }) {
  const { language, translate } = useLocale();
  const { user, isSenior } = useSession();
  const { updateProfile } = useProfile();
  const limits = useFieldLimits('ProfileWrite');
  const { displayName, relationship, role } = user;

  const { control, formState, submitForm } = useRequestForm({
    defaultValues: { displayName, relationship, role, language },
    onSubmit: updateProfile,
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  async function saveAndClose() {
    if (!(await submitForm())) return;
    allowRemoval();
    navigation.goBack();
  }

  const footer = formState.isDirty && (
    <SubmitFooter control={control} label={translate('common.save')} onPress={saveAndClose} />
  );

  return (
    <ScreenFrame
      title={translate('account.profile.title')}
      footer={footer}
      contentStyle={styles.form}
    >
      <ProfilePhotoPicker />
      <FormTextField
        control={control}
        name="displayName"
        limits={limits.displayName}
        label={translate('account.yourName')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {!isSenior && <RelationshipField control={control} />}
      <LanguageField control={control} label={translate('account.language')} />
      {!user.isPaired && (
        <RowGroup>
          <SignOutRow />
          <SignOutOthersRow />
          <DeleteAccountRow />
        </RowGroup>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});

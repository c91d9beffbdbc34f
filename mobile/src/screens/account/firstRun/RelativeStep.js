import { StyleSheet } from 'react-native';
import { ChipGroup, ScaledText, ScreenFrame } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useProfile } from '../../../hooks/account/useProfile';
import { useFieldLimits } from '../../../hooks/forms/useFieldLimits';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { spacing } from '../../../theme';
import ProfilePhotoPicker from '../profile/ProfilePhotoPicker';

/** Asks for the user's photo and relationship, both optional. Choosing the latter also ends the step. */
export default function RelativeStep({ progress, onDone }) {
  const { language, translate } = useLocale();
  const { displayName, role, relationship: savedRelationship } = useSession().user;
  const { updateProfile } = useProfile();
  const { senior } = useGroup();
  const question = senior
    ? translate('account.firstRun.relationshipWithName', { name: senior.displayName })
    : translate('account.firstRun.relationship');
  const options = useFieldLimits('Relationship').enum.map((value) => ({
    value,
    label: translate(`family.relationships.${value}`),
  }));
  const [saveRelationship, isSaving] = useAsyncAction(async (relationship) => {
    await updateProfile({ displayName, role, language, relationship });
    onDone();
  });

  return (
    <ScreenFrame
      title={translate('account.firstRun.relativeTitle')}
      mainAction={{ label: translate('common.continue'), isLoading: isSaving, onPress: onDone }}
      contentStyle={styles.form}
    >
      {progress}
      <ScaledText color="secondaryText">
        {translate('account.firstRun.relativeIntroduction')}
      </ScaledText>
      <ProfilePhotoPicker />
      <ChipGroup
        label={question}
        options={options}
        value={savedRelationship}
        onChange={saveRelationship}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});

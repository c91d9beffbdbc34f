import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { Banner, ChoiceGroup, FieldFrame } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';

function InviteChoice({ control, invites }) {
  const { translate } = useLocale();
  const { field, fieldState } = useController({
    control,
    name: 'inviteId',
    shouldUnregister: true,
    // No option is selected at first, so that nobody joins without agreeing. A selected invite can
    // also have been cancelled since.
    rules: {
      validate: (value) =>
        value === null ||
        invites.some(({ id }) => id === value) ||
        translate('plans.enrolment.required'),
    },
  });
  const label = translate('plans.enrolment.question');
  const options = [
    ...invites.map(({ id, ownerName, ownerEmail }) => ({
      value: id,
      label: translate('plans.enrolment.join', { name: ownerName }),
      subtitle: ownerEmail,
    })),
    { value: null, label: translate('plans.enrolment.ownGroup') },
  ];

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <ChoiceGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

/**
 * Edits the `inviteId` value of the enrolment form; nothing without an invite.
 * receivedInvites is the result of useReceivedInvites, and linkedInviteId the invite whose link
 * opened the app.
 */
export default function EnrolmentInviteField({ control, receivedInvites, linkedInviteId }) {
  const { translate } = useLocale();
  const { user } = useSession();
  const { invites, hasSeenInvite, isLoading, error, markInvitesSeen } = receivedInvites;

  useEffect(markInvitesSeen, [markInvitesSeen]);

  if (invites.length > 0) return <InviteChoice control={control} invites={invites} />;
  if (isLoading || error) return null;
  if (hasSeenInvite) return <Banner message={translate('plans.enrolment.withdrawn')} />;
  if (!linkedInviteId) return null;
  return <Banner message={translate('plans.receivedInvite.unavailable', { email: user.email })} />;
}

import { Button, ScaledText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import PairingCodeForm from './PairingCodeForm';
import SignInLayout from './SignInLayout';

export default function PairingCodeEntryScreen({ navigation, route }) {
  const { translate } = useLocale();
  const { localization } = useServices();
  const { pairDevice } = useSession();
  const linkedCode = route.params?.code?.toUpperCase();

  return (
    <SignInLayout title={translate('account.codeEntry.title')}>
      <ScaledText variant="secondary" color="secondaryText">
        {translate(linkedCode ? 'account.codeEntry.linkHint' : 'account.codeEntry.hint')}
      </ScaledText>
      <PairingCodeForm
        key={linkedCode}
        initialCode={linkedCode}
        onSubmit={(code) => pairDevice({ code, timeZone: localization.getLocaleInfo().timeZone })}
      />
      <Button
        variant="text"
        shape="compact"
        label={translate('account.codeEntry.useEmail')}
        onPress={navigation.goBack}
      />
    </SignInLayout>
  );
}

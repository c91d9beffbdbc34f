import { useState } from 'react';
import { EmptyState, QueryState, ScreenFrame } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { usePairingProgress } from '../../../hooks/account/usePairingProgress';
import PairedDeviceStep from './PairedDeviceStep';
import PairingCodeStep from './PairingCodeStep';
import PairingResultStep from './PairingResultStep';
import SeniorDetailsStep from './SeniorDetailsStep';

/** The owner's screen to pair, replace or unpair the senior's device. */
export default function PairingScreen({ navigation }) {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { group, senior, isOwner, ...groupQuery } = useGroup();
  const { pairing, isCodeUsed, startPairing, renewCode } = usePairingProgress();
  const [isReplacing, setIsReplacing] = useState(false);

  if (!isOwner || isSenior) {
    return (
      <ScreenFrame title={translate('account.pairing.title')}>
        <QueryState query={groupQuery} isEmpty={!group}>
          <EmptyState icon="key" message={translate('account.pairing.ownerOnly')} />
        </QueryState>
      </ScreenFrame>
    );
  }
  if (isCodeUsed) {
    return (
      <PairingResultStep
        senior={senior}
        code={pairing.code}
        onRenew={renewCode}
        onDone={navigation.goBack}
      />
    );
  }
  if (pairing) {
    return <PairingCodeStep pairing={pairing} onRenew={renewCode} />;
  }
  if (senior?.isPaired && !isReplacing) {
    return <PairedDeviceStep senior={senior} onReplace={() => setIsReplacing(true)} />;
  }
  return <SeniorDetailsStep senior={senior} onSubmit={startPairing} />;
}

import { useState } from 'react';
import { SegmentedProgress } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { usePairingProgress } from '../../../hooks/account/usePairingProgress';
import PairingCodeStep from '../pairing/PairingCodeStep';
import PairingResultStep from '../pairing/PairingResultStep';
import SeniorDetailsStep from '../pairing/SeniorDetailsStep';
import RelativeStep from './RelativeStep';
import SeniorSettingsStep from './SeniorSettingsStep';

const STEP_COUNT = 4;

function StepProgress({ stepNumber }) {
  const { translate } = useLocale();
  const counts = { segmentCount: STEP_COUNT, completedCount: stepNumber };
  return <SegmentedProgress label={translate('account.firstRun.progress', counts)} {...counts} />;
}

/** Guides the owner from an empty group to the Send screen. Each step saves its own answers. */
export default function FirstRunScreen({ navigation }) {
  const { senior } = useGroup();
  const { pairing, isCodeUsed, startPairing, renewCode } = usePairingProgress();
  const [isRelativeStepDone, setIsRelativeStepDone] = useState(false);

  if (!isRelativeStepDone) {
    return (
      <RelativeStep
        progress={<StepProgress stepNumber={1} />}
        onDone={() => setIsRelativeStepDone(true)}
      />
    );
  }
  if (!pairing) {
    return (
      <SeniorDetailsStep
        senior={senior}
        progress={<StepProgress stepNumber={2} />}
        onBack={() => setIsRelativeStepDone(false)}
        onSubmit={startPairing}
      />
    );
  }
  if (!isCodeUsed) {
    return (
      <PairingCodeStep
        pairing={pairing}
        progress={<StepProgress stepNumber={3} />}
        onRenew={renewCode}
      />
    );
  }
  if (senior.isAwaitingDevice) {
    return <PairingResultStep senior={senior} code={pairing.code} onRenew={renewCode} />;
  }
  return (
    <SeniorSettingsStep
      senior={senior}
      progress={<StepProgress stepNumber={4} />}
      onDone={() => navigation.replace('Send')}
    />
  );
}

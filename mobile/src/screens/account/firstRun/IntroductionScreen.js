import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useIntroduction } from '../../../hooks/account/useIntroduction';
import RelativeStep from './RelativeStep';

/** The first run's first step alone, for an invited relative. */
export default function IntroductionScreen() {
  const { returnHome } = useAppNavigation();
  const { dismissOffer } = useIntroduction();

  function finishIntroduction() {
    dismissOffer();
    returnHome();
  }

  return <RelativeStep onDone={finishIntroduction} />;
}

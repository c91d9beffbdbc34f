import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useAppNavigation } from '../../context/AppNavigationContext';
import OverlayPortal from './OverlayPortal';
import SheetPanel from './SheetPanel';

function OpenSheet({ onClose, confirmClose, ...panelProps }) {
  const navigation = useContext(NavigationContext);
  const { subscribeToReturnHome } = useAppNavigation();

  useEffect(() => subscribeToReturnHome(() => onClose()), [subscribeToReturnHome, onClose]);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  async function requestClose() {
    if (!confirmClose || (await confirmClose())) onClose();
  }

  return (
    <OverlayPortal onBack={requestClose}>
      <SheetPanel onClose={requestClose} {...panelProps} />
    </OverlayPortal>
  );
}

/**
 * A titled sheet with scrolling children and an optional footer. onClose is also called when its
 * screen loses focus and on returnHome(). The optional async confirmClose() can veto a dismissal
 * by the user.
 *
 * children render one commit after the caller, which moves the caret of a controlled TextInput.
 * Use FormTextField, or keep the text's state in a component inside the sheet.
 */
export default function BottomSheet({ isVisible = true, ...sheetProps }) {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}

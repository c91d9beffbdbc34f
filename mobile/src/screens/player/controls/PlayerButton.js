import { createContext, useContext } from 'react';
import { StackedButton } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';

const LABEL_KEYS = ['common.back', 'common.next', 'player.play', 'player.pause'];

/** The label that replaces Next on the last slide, or else an empty string. */
export const FinishLabelContext = createContext('');

/** One of the player's main buttons. All of them have the same label size. */
export default function PlayerButton({ label, ...buttonProps }) {
  const { translate } = useLocale();
  const shape = useLayout().isShort ? 'small' : 'regular';
  const finishLabel = useContext(FinishLabelContext);
  const fittedText = [label, finishLabel, ...LABEL_KEYS.map((key) => translate(key))].join(' ');
  return <StackedButton label={label} shape={shape} fittedText={fittedText} {...buttonProps} />;
}

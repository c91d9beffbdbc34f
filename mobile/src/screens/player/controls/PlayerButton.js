import { StackedButton } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';

const LABEL_KEYS = ['common.back', 'common.next', 'player.play', 'player.pause'];

/** One of the player's main buttons. All of them have the same label size. */
export default function PlayerButton({ label, ...buttonProps }) {
  const { translate } = useLocale();
  const shape = useLayout().isShort ? 'small' : 'regular';
  const fittedText = [label, ...LABEL_KEYS.map((key) => translate(key))].join(' ');
  return <StackedButton label={label} shape={shape} fittedText={fittedText} {...buttonProps} />;
}

import { StackedButton } from '../../../components';

/** One of three buttons in a row. The scale limit gives all their labels the same size. */
export default function PlayerButton(buttonProps) {
  return <StackedButton maxScale={1.2} hasRepeatGuard {...buttonProps} />;
}

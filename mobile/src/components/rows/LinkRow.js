import Icon from '../text/Icon';
import Row from './Row';

/** A Row that opens a screen or a sheet. */
export default function LinkRow(rowProps) {
  return (
    <Row trailing={<Icon name="chevron-forward" size={24} color="secondaryText" />} {...rowProps} />
  );
}

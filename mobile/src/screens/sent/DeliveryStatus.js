import { IconText } from '../../components';
import { useDescribeDelivery } from '../../hooks/send/useDescribeDelivery';

/** One line with the delivery status of row, a story or note. A note is its own receipt. */
export default function DeliveryStatus({ row, receipt }) {
  const { text, ...style } = useDescribeDelivery()(row, receipt);
  return <IconText {...style}>{text}</IconText>;
}

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import IconText from '../text/IconText';

/** Shows and announces message; renders nothing without one. */
export default function FieldError({ message, ...textProps }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <IconText role="alert" icon="alert-circle" color="dangerText" weight="medium" {...textProps}>
      {message}
    </IconText>
  );
}

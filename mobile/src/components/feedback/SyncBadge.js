import { useLocale } from '../../context/LocaleContext';
import Badge from './Badge';

const BADGES = {
  pending: { tone: 'warning', icon: 'time', labelKey: 'common.pending' },
  failed: { tone: 'danger', icon: 'alert-circle', labelKey: 'common.failed' },
};

/** Marks a row whose status is pending or failed; renders nothing for any other status. */
export default function SyncBadge({ status, style }) {
  const { translate } = useLocale();
  const badge = BADGES[status];
  if (!badge) return null;
  return (
    <Badge tone={badge.tone} icon={badge.icon} label={translate(badge.labelKey)} style={style} />
  );
}

import { IconText } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useGroup } from '../../hooks/account/useGroup';
import { getTimeZoneCity, hasSameOffsets } from '../../utils/timeZones';

// Above this scale, the note would be larger than the date above it on Home.
const MAX_TEXT_SCALE = 1.55;

/** Says whose time is shown, on a device whose clock differs from the group's. */
export default function TimeZoneNote() {
  const { translate } = useLocale();
  const { localization } = useServices();
  const { group, senior } = useGroup();
  if (!group || hasSameOffsets(group.timeZone, localization.getLocaleInfo().timeZone)) return null;

  return (
    <IconText icon="globe-outline" maxScale={MAX_TEXT_SCALE}>
      {translate(senior ? 'calendar.seniorTimeZone' : 'calendar.groupTimeZone', {
        name: senior?.displayName,
        city: getTimeZoneCity(group.timeZone),
      })}
    </IconText>
  );
}

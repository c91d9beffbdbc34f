import { useLocale } from '../../context/LocaleContext';
import { countFamilyPlays } from '../../utils/stats/dailyPlayCounts';
import { useGroup } from '../account/useGroup';

/** Returns describePlays({playCount, seniorPlayCount}): "1 play by Rose\n2 by the family". */
export function useDescribePlays() {
  const { translate } = useLocale();
  const { senior } = useGroup();

  return function describePlays(counts) {
    if (!senior) return translate('stats.playCount', { count: counts.playCount });
    const familyCount = countFamilyPlays(counts);
    const seniorValues = { count: counts.seniorPlayCount, name: senior.displayName };
    const seniorText = translate('stats.senior.playCount', seniorValues);
    if (familyCount === 0) return seniorText;
    return `${seniorText}\n${translate('stats.family.playCount', { count: familyCount })}`;
  };
}

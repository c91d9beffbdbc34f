import { useLocale } from '../../context/LocaleContext';
import { useGroup } from '../account/useGroup';

// A longer name would not fit the header.
const MAX_NAME_LENGTH = 20;

export function useHistoryTitle() {
  const { translate } = useLocale();
  const name = useGroup().senior?.displayName;
  const hasName = name?.length <= MAX_NAME_LENGTH;
  return translate(hasName ? 'activity.history.seniorTitle' : 'activity.history.title', { name });
}

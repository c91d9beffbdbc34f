import { LinkRow, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useIntroduction } from '../../../hooks/account/useIntroduction';

export default function IntroductionLink() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { senior } = useGroup();
  const { shouldOffer } = useIntroduction();
  if (!shouldOffer) return null;

  return (
    <RowGroup>
      <LinkRow
        icon="person-circle"
        title={translate('account.introduction.title', { name: senior.displayName })}
        subtitle={translate('account.introduction.subtitle')}
        onPress={() => openRoute('Introduction')}
      />
    </RowGroup>
  );
}

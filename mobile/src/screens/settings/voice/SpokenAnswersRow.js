import { LinkRow } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';

/** summary comes from summarizeVoice. */
export default function SpokenAnswersRow({ summary, ...rowProps }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  return (
    <LinkRow
      icon="ear"
      tone={summary === 'notWorking' ? 'warning' : 'accent'}
      title={translate('prompts.setup.title')}
      subtitle={translate(`prompts.setup.summaries.${summary}`)}
      onPress={() => openRoute('SpokenAnswers')}
      {...rowProps}
    />
  );
}

import { LinkRow } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';

/** Returns working, untried or notWorking for the result of useRecognition. */
export function summarizeVoice({ status, hasWorked }) {
  if (status === 'noModel' || hasWorked === false) return 'notWorking';
  if (hasWorked === null) return 'untried';
  return status === 'ready' || status === 'loading' ? 'working' : 'notWorking';
}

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

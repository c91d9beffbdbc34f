import { useLocale } from '../../context/LocaleContext';
import Row from './Row';
import RowGroup from './RowGroup';

/** One row for each key of icons, with the `title` and `description` under `scope.key`. */
export default function ExplanationRows({ scope, icons, values, tone }) {
  const { translate } = useLocale();
  return (
    <RowGroup>
      {Object.entries(icons).map(([key, icon]) => (
        <Row
          key={key}
          icon={icon}
          tone={tone}
          title={translate(`${scope}.${key}.title`, values)}
          subtitle={translate(`${scope}.${key}.description`, values)}
        />
      ))}
    </RowGroup>
  );
}

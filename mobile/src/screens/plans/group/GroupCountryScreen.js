import { useState } from 'react';
import {
  EmptyState,
  Icon,
  Row,
  ScreenFrame,
  ScreenList,
  SurfaceCard,
  TextField,
} from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useMembership } from '../../../hooks/plans/useMembership';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { searchCountries } from '../../../utils/countries';

export default function GroupCountryScreen({ navigation }) {
  const { language, translate } = useLocale();
  const { group, senior } = useGroup();
  const [searchText, setSearchText] = useState('');
  const [saveCountry, isSaving] = useAsyncAction(useMembership().saveCountry);
  const label = senior
    ? translate('plans.country.questionWithName', { name: senior.displayName })
    : translate('plans.country.question');

  function renderCountry({ item: { code, name } }) {
    const isChecked = code === group?.country;
    return (
      <SurfaceCard isPadded={false}>
        <Row
          role="radio"
          aria-checked={isChecked}
          title={name}
          trailing={isChecked && <Icon name="checkmark-circle" size={30} color="accentText" />}
          isDisabled={isSaving}
          onPress={() => saveCountry(code, { onSuccess: () => navigation.goBack() })}
        />
      </SurfaceCard>
    );
  }

  return (
    <ScreenFrame title={translate('plans.country.title')} body="fixed">
      <TextField
        label={label}
        placeholder={translate('plans.country.search')}
        autoCorrect={false}
        enterKeyHint="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScreenList
        hasTextFields
        data={searchCountries({ language, searchText, firstCode: group?.country })}
        keyExtractor={({ code }) => code}
        renderItem={renderCountry}
        ListEmptyComponent={
          <EmptyState icon="search" message={translate('plans.country.noMatch')} />
        }
      />
    </ScreenFrame>
  );
}

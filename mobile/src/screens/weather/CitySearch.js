import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Row, RowGroup, Skeleton, TextField } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useCitySearch } from '../../hooks/weather/useCitySearch';
import { spacing } from '../../theme';
import { getCountryName } from '../../utils/countries';

function CityResults({ query, onSelect }) {
  const { language, translate, describeError } = useLocale();
  const { cities, isLoading, error, refetch } = useCitySearch(query);
  if (error) {
    const action = { label: translate('common.retry'), onPress: refetch };
    return <Banner message={describeError(error)} action={action} />;
  }
  if (cities.length === 0) {
    if (isLoading) return <Skeleton count={2} />;
    const hintKey = /\d/.test(query) ? 'weather.search.postcode' : 'weather.search.noMatch';
    return <Banner icon="search" message={translate(hintKey)} />;
  }

  return (
    <RowGroup note={translate('weather.search.credit')}>
      {cities.map(({ name, latitude, longitude, regionCode, countryCode }) => (
        <Row
          key={`${name} ${latitude} ${longitude}`}
          icon="location"
          title={name}
          subtitle={[regionCode, getCountryName(countryCode, language)].filter(Boolean).join(', ')}
          onPress={() => onSelect({ name, latitude, longitude })}
        />
      ))}
    </RowGroup>
  );
}

/** A field that lists cities as the user types. onSelect receives `{name, latitude, longitude}`. */
export default function CitySearch({ onSelect }) {
  const { translate } = useLocale();
  const [text, setText] = useState('');
  const query = text.trim();

  return (
    <View style={styles.search}>
      <TextField
        label={translate('weather.search.label')}
        placeholder={translate('weather.search.placeholder')}
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        textContentType="addressCity"
      />
      {query ? <CityResults query={query} onSelect={onSelect} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.md },
});

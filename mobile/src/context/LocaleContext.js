import { createContext, useContext, useMemo } from 'react';
import { createLocale } from '../i18n';

const LocaleContext = createContext(null);

export function LocaleProvider({ language, children }) {
  const locale = useMemo(() => createLocale(language), [language]);
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** @returns {ReturnType<typeof createLocale>} */
export function useLocale() {
  return useContext(LocaleContext);
}

import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { searchToken } from '@core/search';
import { useSearch } from '@/hooks';
import { SearchField } from '../common';

/** A list's search by part number: its field, the text to look for, and what to say when none match. */
export function usePartSearch() {
  const { t } = useTranslation();
  const { text, setText, settled } = useSearch();
  const sought = searchToken(settled);
  return {
    field: <SearchField label={t('flow.partNo')} value={text} onChangeText={setText} />,
    sought,
    noMatch: sought
      ? { icon: SearchX, title: t('flow.noMatch'), text: t('flow.noMatchHint') }
      : null,
  };
}

import { SearchField } from '@dorobar/shared/components';
import { useDebouncedSearchText } from '@dorobar/shared/forms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useSearchParams } from 'react-router';
import type { SectionName } from '../../sections';
import { Select, type SelectOption } from '../Select';

/** Reads the filters that ListFilters keeps in the URL. A status outside statuses is ignored. */
export function useListFilters<Status extends string>(statuses: readonly Status[]) {
  const [searchParams] = useSearchParams();
  return {
    q: useDebouncedSearchText(searchParams.get('q') ?? '') || undefined,
    status: statuses.find(status => status === searchParams.get('status')),
  };
}

interface ListFiltersProps {
  section: SectionName;
  placeholder: string;
  statusOptions: SelectOption<string>[];
}

/** A search field and a status filter. Changing either clears the selection. */
export function ListFilters({ section, placeholder, statusOptions }: ListFiltersProps) {
  const { t } = useTranslation('console');
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const searchText = searchParams.get('q') ?? '';
  // The URL updates asynchronously, which would move the caret, so a focused field has its own text.
  const [focusedText, setFocusedText] = useState<string>();

  function setFilter(name: 'q' | 'status', value: string) {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), [name]: value });
    const search = new URLSearchParams(entries.filter(([, text]) => text)).toString();
    void navigate({ pathname: `/${section}`, search }, { replace: true });
  }

  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={focusedText ?? searchText}
        onFocus={() => setFocusedText(searchText)}
        onBlur={() => setFocusedText(undefined)}
        onChangeText={text => {
          setFocusedText(current => (current === undefined ? undefined : text));
          setFilter('q', text);
        }}
      />
      <Select
        label={t('list.status')}
        isLabelHidden
        options={[{ value: '', label: t('list.anyStatus') }, ...statusOptions]}
        value={searchParams.get('status') ?? ''}
        onChange={status => setFilter('status', status)}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NearestDates } from './NearestDates';
import type { SearchCriteria } from '../../../api/generated';
import type { DescribedEmptySearch } from '../../hooks/search/useEmptySearch';
import { Notice, type Action } from '../ui';

type Props = {
  emptySearch: DescribedEmptySearch;
  onChange: (changes: SearchCriteria) => void;
  onEditParty: () => void;
};

export function NoMatchNotice({ emptySearch, onChange, onEditParty }: Props): ReactNode {
  const { title, message, nearestDates } = emptySearch;
  const action = useNoMatchAction({ emptySearch, onChange, onEditParty });
  return (
    <Notice
      tone="warning"
      title={title}
      message={message}
      action={nearestDates.length === 0 ? action : undefined}
    >
      <NearestDates items={nearestDates} onSelect={onChange} />
    </Notice>
  );
}

export function useNoMatchAction({ emptySearch, onChange, onEditParty }: Props): Action {
  const { t } = useTranslation();
  const { relaxation } = emptySearch;
  if (!relaxation) {
    return { label: t('search.editParty'), onPress: onEditParty };
  }
  return {
    label: t(`search.relaxations.${relaxation.name}.action`),
    onPress: () => onChange(relaxation.changes),
  };
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchCriteria } from '../../../api/generated';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useOfferCount } from '../../hooks/search/useOffers';
import { joinDetails } from '../../utils/lists';
import type { Relaxation } from '../../utils/search/emptySearch';
import { Button } from '../ui';

type Props = {
  criteria: SearchCriteria;
  /** Applied on submission, so that an empty search never opens an empty page. */
  relaxation: Relaxation | null | undefined;
  onSubmit: (changes: SearchCriteria) => void;
};

export function SearchButton({ criteria, relaxation, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const changes = relaxation?.changes ?? {};
  const { data: count, isPlaceholderData } = useOfferCount({ ...criteria, ...changes }, isFocused);
  const isEmpty = count === 0 && !isPlaceholderData;
  const label = joinDetails(
    relaxation ? t(`search.relaxations.${relaxation.name}.submit`) : t('search.submit'),
    isOnline && !!count && t('search.matchCount', { count }),
  );

  return (
    <Button
      label={isEmpty ? t('results.noProperties') : label}
      isDisabled={!isOnline || isEmpty}
      onPress={() => onSubmit(changes)}
    />
  );
}

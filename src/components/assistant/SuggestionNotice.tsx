import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InterpretationProps } from './CriteriaSection';
import type { CriteriaSuggestion, SearchCriteria } from '../../../api/generated';
import { useSuggestion } from '../../hooks/assistant/useSuggestion';
import { useCriteriaFormatters } from '../../hooks/search/useCriteriaFormatters';
import { useSearchSummary } from '../../hooks/search/useSearchSummary';
import { useFormatters } from '../../i18n/useFormatters';
import { applySuggestion } from '../../utils/search/interpretation';
import { QueryFallback } from '../common';
import { Button, Card, CardsSkeleton, Icon, Notice, Row, Text } from '../ui';

type Props = InterpretationProps & { onEditParty: () => void };
type ChangeListProps = { criteria: SearchCriteria; suggestion: CriteriaSuggestion };

export function SuggestionNotice({ interpretation, onChange, onEditParty }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useSuggestion(interpretation.criteria);
  const suggestion = query.data;

  if (suggestion === null) {
    return (
      <Notice
        tone="warning"
        title={t('assistant.noMatchTitle')}
        message={t('assistant.noSuggestion')}
        action={{ label: t('search.editParty'), onPress: onEditParty }}
      />
    );
  }

  return (
    <Notice
      tone="warning"
      title={t('assistant.noMatchTitle')}
      message={suggestion && t('assistant.suggestionIntro', { count: suggestion.matchCount })}
    >
      {suggestion ? (
        <Card>
          <ChangeList criteria={interpretation.criteria} suggestion={suggestion} />
          <Button
            label={t('assistant.applySuggestion', { count: suggestion.changedFields.length })}
            onPress={() => onChange(applySuggestion(interpretation, suggestion))}
          />
        </Card>
      ) : (
        <QueryFallback isCompact query={query} skeleton={<CardsSkeleton cardHeights={[122]} />} />
      )}
    </Notice>
  );
}

function ChangeList({ criteria, suggestion }: ChangeListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithArticle, formatPrice } = useFormatters();
  const { formatNights } = useCriteriaFormatters();
  const { dateFrom, nights, maxPricePerPersonCents, amenities } = suggestion.criteria;
  const values = {
    destination: useSearchSummary(suggestion).title,
    date: dateFrom && formatDateWithArticle(dateFrom, 'long'),
    airports: suggestion.airports.map(({ shortName }) => shortName).join(', '),
    nights: nights && formatNights(nights),
    maxPrice: maxPricePerPersonCents && formatPrice(maxPricePerPersonCents),
    removedAmenities: criteria.amenities
      ?.filter((amenity) => !amenities?.includes(amenity))
      .map((amenity) => t(`catalogue.amenities.${amenity}`))
      .join(', '),
  };

  return suggestion.changedFields.map((field) => (
    <Row key={field}>
      <Icon name="sparkles" size={18} color="primary" />
      <Text weight="bold">{t(`assistant.changes.${field}`, values)}</Text>
    </Row>
  ));
}

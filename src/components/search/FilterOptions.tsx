import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Amenity, Board, Tag } from '../../../api/generated';
import { catalogue } from '../../i18n/it/catalogue';
import { useFormatters } from '../../i18n/useFormatters';
import { toggleItem } from '../../utils/lists';
import type { Filters } from '../../utils/search/searchCriteria';
import { Chip, Column, Divider, OptionRow, Row, Text } from '../ui';

// The type check keeps the keys of these translations equal to the API's enums.
const BOARDS = Object.keys(catalogue.boards) as Board[];
const AMENITIES = Object.keys(catalogue.amenities) as Amenity[];
const TAGS = Object.keys(catalogue.tags) as Tag[];
const MIN_RATINGS = [7, 8, 8.5, 9];
const MIN_STAR_COUNTS = [3, 4, 5];

type Props = { filters: Filters; areas: string[]; onChange: (changes: Filters) => void };

type GroupProps<Value> = {
  title: string;
  options: Value[];
  selectedValues: (Value | null | undefined)[];
  getLabel: (value: Value) => string;
  onToggle: (value: Value) => void;
};

export function FilterOptions({ filters, areas, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const {
    boards = [],
    amenities = [],
    area = [],
    tags = [],
    minRating,
    minStars,
    italianResort,
  } = filters;

  return (
    <>
      <FilterGroup
        title={t('results.filters.board')}
        options={BOARDS}
        selectedValues={boards}
        getLabel={(board) => t(`catalogue.boards.${board}`)}
        onToggle={(board) => onChange({ boards: toggleItem(boards, board) })}
      />
      <FilterGroup
        title={t('results.filters.rating')}
        options={MIN_RATINGS}
        selectedValues={[minRating]}
        getLabel={(rating) => `${formatNumber(rating, 1)}+`}
        onToggle={(rating) => onChange({ minRating: rating === minRating ? null : rating })}
      />
      <FilterGroup
        title={t('results.filters.stars')}
        options={MIN_STAR_COUNTS}
        selectedValues={[minStars]}
        getLabel={(count) => t('offer.starCount', { count })}
        onToggle={(count) => onChange({ minStars: count === minStars ? null : count })}
      />
      {areas.length > 1 && (
        <FilterGroup
          title={t('results.filters.area')}
          options={areas}
          selectedValues={area}
          getLabel={(name) => name}
          onToggle={(name) => onChange({ area: toggleItem(area, name) })}
        />
      )}
      <FilterGroup
        title={t('results.filters.amenities')}
        options={AMENITIES}
        selectedValues={amenities}
        getLabel={(amenity) => t(`catalogue.amenities.${amenity}`)}
        onToggle={(amenity) => onChange({ amenities: toggleItem(amenities, amenity) })}
      />
      <FilterGroup
        title={t('results.filters.tags')}
        options={TAGS}
        selectedValues={tags}
        getLabel={(tag) => t(`catalogue.tags.${tag}`)}
        onToggle={(tag) => onChange({ tags: toggleItem(tags, tag) })}
      />
      <Divider />
      <OptionRow
        role="checkbox"
        title={t('catalogue.italianResort')}
        subtitle={t('results.filters.italianResort.hint')}
        isSelected={italianResort === true}
        onPress={() => onChange({ italianResort: italianResort ? null : true })}
      />
    </>
  );
}

function FilterGroup<Value extends string | number>({
  title,
  options,
  selectedValues,
  getLabel,
  onToggle,
}: GroupProps<Value>): ReactNode {
  return (
    <>
      <Divider />
      <Column gap="md">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Row wrap>
          {options.map((value) => (
            <Chip
              key={value}
              role="checkbox"
              label={getLabel(value)}
              isSelected={selectedValues.includes(value)}
              onPress={() => onToggle(value)}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}

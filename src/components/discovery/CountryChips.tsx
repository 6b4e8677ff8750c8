import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ListingCountry } from '../../../api/generated';
import { spacing } from '../../theme';
import { Chip } from '../ui';

type Props = {
  countries: ListingCountry[];
  /** Undefined stands for all of `countries`. */
  selectedCode: string | undefined;
  onSelect: (countryCode: string | undefined) => void;
};

export function CountryChips({ countries, selectedCode, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const options = [
    { countryCode: undefined, name: t('discovery.listing.allCountries') },
    ...countries,
  ];

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ countryCode, name }) => (
        <Chip
          key={name}
          role="radio"
          label={name}
          isSelected={countryCode === selectedCode}
          onPress={() => onSelect(countryCode)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ListingCountry } from '../../../api/generated';
import { spacing } from '../../theme';
import { Chip } from '../ui';

type Props = {
  countries: ListingCountry[];
  selectedCode: string | undefined;
  onSelect: (countryCode: string) => void;
};

export function CountryChips({ countries, selectedCode, onSelect }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {countries.map(({ countryCode, name }) => (
        <Chip
          key={countryCode}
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

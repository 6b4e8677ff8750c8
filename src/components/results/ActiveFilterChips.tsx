import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useActiveFilters } from '../../hooks/search/useActiveFilters';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { CriteriaEditorProps } from '../search/editorProps';
import { Icon, Row, Text, Touchable } from '../ui';

/** Scrolls across the screen's gutters, so its parent must have them as padding. */
export function ActiveFilterChips({ criteria, onChange }: CriteriaEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeFilters = useActiveFilters(criteria);
  if (activeFilters.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {activeFilters.map(({ key, label, removal }) => (
        <Touchable
          key={key}
          role="button"
          aria-label={t('results.filters.remove', { label })}
          onPress={() => onChange(removal)}
          style={styles.target}
        >
          <Row gap="xs" style={styles.chip}>
            <Text variant="caption" weight="bold" color="primary">
              {label}
            </Text>
            <Icon name="close" size={16} color="primary" />
          </Row>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  target: { justifyContent: 'center' },
  chip: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primarySurface,
  },
}));

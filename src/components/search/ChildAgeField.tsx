import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCriteriaFormatters } from '../../hooks/search/useCriteriaFormatters';
import { createThemedStyles, radii, spacing } from '../../theme';
import { MAX_CHILD_AGE } from '../../utils/search/partyDraft';
import { Column, Icon, Row, Text, Touchable } from '../ui';

const AGES = Array.from({ length: MAX_CHILD_AGE + 1 }, (_, age) => age);

type Props = {
  label: string;
  age: number | null;
  isInvalid: boolean;
  onChange: (age: number) => void;
};

export function ChildAgeField({ label, age, isInvalid, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useCriteriaFormatters();
  const [isExpanded, setIsExpanded] = useState(age === null);
  const valueColor = isInvalid ? 'accent' : 'primary';

  function selectAge(newAge: number): void {
    onChange(newAge);
    setIsExpanded(false);
  }

  return (
    <Column style={[styles.field, isInvalid && styles.invalid]}>
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row wrap flex={1} justify="space-between">
          <Text weight="bold">{label}</Text>
          <Text weight="bold" color={valueColor}>
            {age === null ? t('search.party.chooseAge') : formatAge(age)}
          </Text>
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={valueColor} />
      </Touchable>
      {isExpanded && (
        <Row wrap gap="none" role="radiogroup" aria-label={label} style={styles.options}>
          {AGES.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={formatAge(option)}
              aria-checked={option === age}
              onPress={() => selectAge(option)}
              style={[styles.option, option === age && styles.selected]}
            >
              <Text weight="semibold" color={option === age ? 'onPrimary' : 'text'}>
                {option === 0 ? '<1' : option}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { borderRadius: radii.button, borderWidth: 1, borderColor: colors.border },
  invalid: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
  options: { padding: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  option: {
    width: '16.66%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.primary },
}));

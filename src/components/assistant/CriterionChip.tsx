import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchCriteria } from '../../../api/generated';
import type { Criterion, EditorName } from '../../hooks/assistant/useLabelledCriteria';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Row, Text, Touchable, type IconName } from '../ui';

export const ASSUMED_ICON: IconName = 'help-circle';

const EDITOR_ICONS: Record<EditorName, IconName> = {
  destination: 'location-outline',
  dates: 'calendar-outline',
  nights: 'moon-outline',
  airports: 'airplane-outline',
  party: 'people-outline',
  filters: 'options-outline',
};

type Props = {
  criterion: Criterion;
  onEdit: () => void;
  onRemove: (removal: SearchCriteria) => void;
};

export function CriterionChip({ criterion, onEdit, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, editor, isAssumed, removal } = criterion;
  const color = isAssumed ? 'warning' : 'primary';
  const spokenLabel = isAssumed ? t('assistant.assumedCriterion', { label }) : label;

  return (
    <Row gap="none" style={[styles.chip, isAssumed && styles.assumed]}>
      <Touchable
        role="button"
        aria-label={t('assistant.editCriterion', { label: spokenLabel })}
        onPress={onEdit}
        style={[styles.editButton, removal && styles.besideRemoveButton]}
      >
        <Icon name={isAssumed ? ASSUMED_ICON : EDITOR_ICONS[editor]} size={17} color={color} />
        <Text variant="caption" weight="bold" color={color}>
          {label}
        </Text>
      </Touchable>
      {removal && (
        <Touchable
          role="button"
          aria-label={t('assistant.removeCriterion', { label })}
          onPress={() => onRemove(removal)}
          style={styles.removeButton}
        >
          <Icon name="close" size={17} color={color} />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { maxWidth: '100%', borderRadius: radii.sheet, backgroundColor: colors.primarySurface },
  assumed: { backgroundColor: colors.warningSurface },
  editButton: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  besideRemoveButton: { paddingRight: 0 },
  removeButton: { alignItems: 'center', justifyContent: 'center' },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ASSUMED_ICON, CriterionChip } from './CriterionChip';
import type { Interpretation } from '../../../api/generated';
import { useLabelledCriteria, type EditorName } from '../../hooks/assistant/useLabelledCriteria';
import { changeCriteria } from '../../utils/search/searches';
import { Chip, Icon, Row, Section, Text, useAnnouncement } from '../ui';

const OPTIONAL_EDITORS = ['dates', 'nights', 'airports', 'filters'] as const;

export type InterpretationProps = {
  interpretation: Interpretation;
  onChange: (interpretation: Interpretation) => void;
};
type Props = InterpretationProps & { onOpenEditor: (editor: EditorName) => void };

export function CriteriaSection({ interpretation, onChange, onOpenEditor }: Props): ReactNode {
  const { t } = useTranslation();
  const criteria = useLabelledCriteria(interpretation);
  const unusedEditors = OPTIONAL_EDITORS.filter((editor) =>
    criteria.every((criterion) => criterion.editor !== editor),
  );
  useAnnouncement(t('assistant.criteriaTitle'));

  return (
    <Section title={t('assistant.criteriaTitle')} subtitle={t('assistant.criteriaHint')}>
      <Row wrap>
        {criteria.map((criterion) => (
          <CriterionChip
            key={criterion.key}
            criterion={criterion}
            onEdit={() => onOpenEditor(criterion.editor)}
            onRemove={(removal) => onChange(changeCriteria(interpretation, removal))}
          />
        ))}
        {unusedEditors.map((editor) => {
          const label = t(`assistant.editors.${editor}`);
          return (
            <Chip
              key={editor}
              icon="add"
              label={label}
              accessibilityLabel={t('assistant.addCriterion', { label })}
              onPress={() => onOpenEditor(editor)}
            />
          );
        })}
      </Row>
      {criteria.some(({ isAssumed }) => isAssumed) && (
        <Row gap="xs">
          <Icon name={ASSUMED_ICON} size={17} color="warning" />
          <Text variant="caption" color="warning">
            {t('assistant.assumedLegend')}
          </Text>
        </Row>
      )}
    </Section>
  );
}

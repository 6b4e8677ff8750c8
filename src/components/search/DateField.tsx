import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateSheet } from './DateSheet';
import type { CriteriaEditorProps } from './editorProps';
import { FlexibilityChips } from './FlexibilityChips';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useCriteriaFormatters } from '../../hooks/search/useCriteriaFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { createFlexibleWindow, getFlexibleDate } from '../../utils/search/dateWindows';
import { appendDistantYear } from '../../utils/search/distantDates';
import { ListRow } from '../ui';

export function DateField({ criteria, onChange }: CriteriaEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDates } = useCriteriaFormatters();
  const sheet = useDisclosure();
  const selection = getFlexibleDate(criteria);
  const title = selection
    ? appendDistantYear(formatDate(selection.date, 'longWithWeekday'), selection.date)
    : formatDates(criteria);

  return (
    <>
      <View style={styles.row}>
        <ListRow
          icon="calendar-outline"
          label={t('search.dates.label')}
          title={title}
          onPress={sheet.onOpen}
        />
        <DateSheet {...sheet} criteria={criteria} onApply={onChange} />
      </View>
      {selection && (
        <FlexibilityChips
          flexibility={selection.flexibility}
          onChange={(flexibility) => onChange(createFlexibleWindow(selection.date, flexibility))}
        />
      )}
    </>
  );
}

// The card's padding replaces the row's own.
const styles = StyleSheet.create({ row: { marginVertical: -spacing.md } });

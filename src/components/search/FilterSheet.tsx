import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { applyAndClose, type EditorSheetProps } from './editorProps';
import { FilterOptions } from './FilterOptions';
import { PriceRangeField } from './PriceRangeField';
import type { SearchCriteria } from '../../../api/generated';
import { useSheetDraft } from '../../hooks/common/useSheetDraft';
import { useFilterDraft } from '../../hooks/search/useFilterDraft';
import { spacing } from '../../theme';
import type { Filters } from '../../utils/search/searchCriteria';
import { Button, Row, Sheet, TextButton, useAnnouncement } from '../ui';

type Props = EditorSheetProps<Filters> & { criteria: SearchCriteria; areas?: string[] };

export function FilterSheet({ criteria, areas = [], ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useFilterDraft(criteria, sheet.isOpen);
  const { changes, offerCount } = draft;
  const [isSliding, setIsSliding] = useSheetDraft(false, sheet.isOpen);
  const minInputRef = useRef<TextInput>(null);
  const maxInputRef = useRef<TextInput>(null);

  function submitFilters(): void {
    if (changes) {
      applyAndClose(sheet, changes);
      return;
    }
    draft.showPriceErrors();
    // The focus scrolls the field and its error into view.
    (draft.priceErrors.min ? minInputRef : maxInputRef).current?.focus();
  }

  function getSubmitLabel(): string {
    if (!changes) {
      return t('results.filters.checkPrice');
    }
    if (offerCount === undefined) {
      return t('results.filters.apply');
    }
    return offerCount > 0
      ? t('results.filters.show', { count: offerCount })
      : t('results.noProperties');
  }

  const submitLabel = getSubmitLabel();
  useAnnouncement(sheet.isOpen && offerCount !== undefined ? submitLabel : undefined);

  const footer = (
    <Row wrap gap="xs" justify="center">
      <TextButton
        label={t('results.filters.clear')}
        onPress={draft.clearFilters}
        style={styles.clearButton}
      />
      <Button label={submitLabel} onPress={submitFilters} style={styles.submitButton} />
    </Row>
  );

  return (
    <Sheet
      {...sheet}
      isFullHeight
      isScrollEnabled={!isSliding}
      title={t('results.filters.title')}
      footer={footer}
    >
      <PriceRangeField
        text={draft.priceText}
        errors={draft.arePriceErrorsVisible ? draft.priceErrors : {}}
        minInputRef={minInputRef}
        maxInputRef={maxInputRef}
        onChange={draft.updatePriceText}
        onBlur={draft.showPriceErrors}
        onSlidingChange={setIsSliding}
      />
      <FilterOptions filters={draft.filters} areas={areas} onChange={draft.updateFilters} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clearButton: { paddingLeft: spacing.xs, paddingRight: spacing.lg },
  submitButton: { flexGrow: 1, maxWidth: '100%' },
});

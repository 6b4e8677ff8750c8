import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyAndClose, type EditorSheetProps } from './editorProps';
import type { OfferSort } from '../../../api/generated';
import { Column, OptionRow, Sheet } from '../ui';

const SORTS: OfferSort[] = ['price', 'rating'];

type Props = EditorSheetProps<OfferSort> & { sort: OfferSort };

export function SortSheet({ sort, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('results.sort.title')}>
      <Column gap="xs" role="radiogroup" aria-label={t('results.sort.title')}>
        {SORTS.map((option) => (
          <OptionRow
            key={option}
            role="radio"
            title={t(`results.sort.${option}.label`)}
            subtitle={t(`results.sort.${option}.hint`)}
            isSelected={option === sort}
            onPress={() => applyAndClose(sheet, option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyAndClose, type EditorSheetProps } from './editorProps';
import { NightChips } from './NightChips';
import type { SearchCriteria } from '../../../api/generated';
import { useSheetDraft } from '../../hooks/common/useSheetDraft';
import { Button, Sheet } from '../ui';

type Props = EditorSheetProps<number[]> & { criteria: SearchCriteria };

export function NightsSheet({ criteria, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const [nights, setNights] = useSheetDraft(criteria.nights ?? [], sheet.isOpen);
  return (
    <Sheet
      {...sheet}
      title={t('search.nights.title')}
      footer={<Button label={t('common.confirm')} onPress={() => applyAndClose(sheet, nights)} />}
    >
      <NightChips criteria={{ ...criteria, nights }} onChange={setNights} />
    </Sheet>
  );
}

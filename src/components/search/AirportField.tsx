import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirportSheet } from './AirportSheet';
import type { CriteriaEditorProps } from './editorProps';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useAirports } from '../../hooks/search/useSearchOptions';
import { formatAirports } from '../../utils/search/searchCriteria';
import { ListRow } from '../ui';

export function AirportField({ criteria, onChange }: CriteriaEditorProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const names = formatAirports(criteria.airports ?? [], useAirports().data ?? []);

  return (
    <>
      <ListRow
        icon="airplane-outline"
        label={t('search.airports.label')}
        title={names || t('search.airports.all')}
        onPress={sheet.onOpen}
      />
      <AirportSheet {...sheet} criteria={criteria} onApply={(airports) => onChange({ airports })} />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirportSheet } from './AirportSheet';
import type { CriteriaEditorProps } from './sheetProps';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useAirports } from '../../hooks/search/useSearchOptions';
import { ListRow } from '../ui';

export function AirportField({ criteria, onChange }: CriteriaEditorProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { data: allAirports } = useAirports();
  const names = (criteria.airports ?? []).map(
    (code) => allAirports?.find(({ iata }) => iata === code)?.shortName ?? code,
  );

  return (
    <>
      <ListRow
        icon="airplane-outline"
        label={t('search.airports.label')}
        title={names.join(', ') || t('search.airports.all')}
        onPress={sheet.onOpen}
      />
      <AirportSheet {...sheet} criteria={criteria} onApply={(airports) => onChange({ airports })} />
    </>
  );
}

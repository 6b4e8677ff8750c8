import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyAndClose, type EditorSheetProps } from './editorProps';
import { OptionListSkeleton } from './OptionListSkeleton';
import type { AirportSummary, SearchCriteria } from '../../../api/generated';
import { useSheetDraft } from '../../hooks/common/useSheetDraft';
import { useAirports, useSearchOptions } from '../../hooks/search/useSearchOptions';
import { joinDetails, toggleItem } from '../../utils/lists';
import { QueryFallback } from '../common';
import { Button, Column, Divider, OptionRow, Sheet } from '../ui';

type Props = EditorSheetProps<string[]> & { criteria: SearchCriteria };

type OptionsProps = {
  criteria: SearchCriteria;
  selectedCodes: string[];
  onChange: (selectedCodes: string[]) => void;
};

export function AirportSheet({ criteria, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedCodes, setSelectedCodes] = useSheetDraft(criteria.airports ?? [], sheet.isOpen);
  return (
    <Sheet
      {...sheet}
      title={t('search.airports.title')}
      footer={
        <Button label={t('common.confirm')} onPress={() => applyAndClose(sheet, selectedCodes)} />
      }
    >
      <Column gap="xs">
        <OptionRow
          role="checkbox"
          title={t('search.airports.all')}
          subtitle={t('search.airports.allHint')}
          isSelected={selectedCodes.length === 0}
          onPress={() => setSelectedCodes([])}
        />
        <Divider />
        <AirportOptions
          criteria={criteria}
          selectedCodes={selectedCodes}
          onChange={setSelectedCodes}
        />
      </Column>
    </Sheet>
  );
}

function AirportOptions({ criteria, selectedCodes, onChange }: OptionsProps): ReactNode {
  const { t } = useTranslation();
  const airportsQuery = useAirports();
  const servedAirports = useSearchOptions(criteria).data?.airports;

  function isServed({ iata }: AirportSummary): boolean {
    return servedAirports?.some((airport) => airport.iata === iata) ?? true;
  }

  if (!airportsQuery.data) {
    return <QueryFallback isCompact query={airportsQuery} skeleton={<OptionListSkeleton />} />;
  }
  return [...airportsQuery.data]
    .sort((first, second) => Number(isServed(second)) - Number(isServed(first)))
    .map((airport) => (
      <OptionRow
        key={airport.iata}
        role="checkbox"
        title={airport.name}
        subtitle={joinDetails(airport.iata, !isServed(airport) && t('search.airports.notServed'))}
        isSelected={selectedCodes.includes(airport.iata)}
        onPress={() => onChange(toggleItem(selectedCodes, airport.iata))}
      />
    ));
}

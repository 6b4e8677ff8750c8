import type { ReactNode } from 'react';

import type { InterpretationProps } from './CriteriaSection';
import type { SearchCriteria } from '../../../api/generated';
import type { EditorName } from '../../hooks/assistant/useLabelledCriteria';
import { getParty } from '../../utils/search/searchCriteria';
import { changeCriteria, changeDestination } from '../../utils/search/searches';
import { AirportSheet } from '../search/AirportSheet';
import { DateSheet } from '../search/DateSheet';
import { DestinationSheet } from '../search/DestinationSheet';
import { FilterSheet } from '../search/FilterSheet';
import { NightsSheet } from '../search/NightsSheet';
import { PartySheet } from '../search/PartySheet';

type Props = InterpretationProps & { activeEditor: EditorName | null; onClose: () => void };

export function CriteriaSheets({
  interpretation,
  onChange,
  activeEditor,
  onClose,
}: Props): ReactNode {
  const { criteria } = interpretation;

  function getSheetProps(editor: EditorName): { isOpen: boolean; onClose: () => void } {
    return { isOpen: activeEditor === editor, onClose };
  }

  function applyChanges(changes: SearchCriteria): void {
    onChange(changeCriteria(interpretation, changes));
  }

  return (
    <>
      <DestinationSheet
        {...getSheetProps('destination')}
        onApply={(destination) => onChange(changeDestination(interpretation, destination))}
      />
      <DateSheet {...getSheetProps('dates')} criteria={criteria} onApply={applyChanges} />
      <AirportSheet
        {...getSheetProps('airports')}
        criteria={criteria}
        onApply={(airports) => applyChanges({ airports })}
      />
      <PartySheet {...getSheetProps('party')} party={getParty(criteria)} onApply={applyChanges} />
      <FilterSheet {...getSheetProps('filters')} criteria={criteria} onApply={applyChanges} />
      <NightsSheet
        {...getSheetProps('nights')}
        criteria={criteria}
        onApply={(nights) => applyChanges({ nights })}
      />
    </>
  );
}

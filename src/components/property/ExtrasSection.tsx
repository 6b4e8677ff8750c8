import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PropertyScreenState } from '../../hooks/property/usePropertyScreen';
import { ExtraOptions } from '../price';
import { Section } from '../ui';

type Props = { state: PropertyScreenState };

export function ExtrasSection({ state }: Props): ReactNode {
  const { t } = useTranslation();
  const { departure, pricedSelection, changeSelection } = state;

  if (!departure?.extras.length || departure.unbookableReason || !pricedSelection) {
    return null;
  }
  return (
    <Section title={t('property.extras.title')} subtitle={t('property.extras.subtitle')}>
      <ExtraOptions
        extras={departure.extras}
        selectedIds={pricedSelection.selection.extraIds}
        onChange={(extraIds) => changeSelection({ extraIds })}
      />
    </Section>
  );
}

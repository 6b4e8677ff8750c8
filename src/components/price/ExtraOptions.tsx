import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExtraOption } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { toggleItem } from '../../utils/lists';
import { Column, OptionCard } from '../ui';
import { OptionDetails } from './OptionDetails';

type Props = {
  extras: ExtraOption[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

export function ExtraOptions({ extras, selectedIds, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  return (
    <Column gap="sm">
      {extras.map((extra) => (
        <OptionCard
          key={extra.id}
          role="checkbox"
          title={extra.name}
          subtitle={t(`property.price.per.${extra.per}`, { price: formatPrice(extra.priceCents) })}
          value={`+${formatPrice(extra.amountCents)}`}
          isSelected={selectedIds.includes(extra.id)}
          onPress={() => onChange(toggleItem(selectedIds, extra.id))}
        >
          <OptionDetails description={extra.description} />
        </OptionCard>
      ))}
    </Column>
  );
}

import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board, PriceLine } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Column, Divider, SplitRow, Text } from '../ui';

type Props = { priceLines: PriceLine[]; totalCents: number };

export function PriceLines({ priceLines, totalCents }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  return (
    <Column gap="md">
      {priceLines.map((line) => (
        <Column accessible key={`${line.kind} ${line.code}`} testID="price-line">
          <SplitRow
            align="flex-start"
            trailing={<Text weight="semibold">{formatPrice(line.amountCents)}</Text>}
          >
            <Text>{getLineName(line, t)}</Text>
            {line.quantity > 1 && (
              <Text variant="caption" color="textSecondary">
                {`${line.quantity} × ${formatPrice(line.unitCents)}`}
              </Text>
            )}
          </SplitRow>
        </Column>
      ))}
      <Divider />
      <Column accessible>
        <SplitRow trailing={<Text variant="title">{formatPrice(totalCents)}</Text>}>
          <Text variant="heading">{t('property.price.totalWithTaxes')}</Text>
        </SplitRow>
      </Column>
    </Column>
  );
}

function getLineName({ kind, code, name }: PriceLine, t: TFunction): string | null {
  switch (kind) {
    case 'board':
      return t(`catalogue.boards.${code as Board}`);
    case 'room':
    case 'extra':
      return name;
    default:
      return t(`property.price.rates.${kind}`);
  }
}

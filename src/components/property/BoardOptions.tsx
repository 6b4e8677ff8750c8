import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board, BoardOption } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Column, OptionCard, Section } from '../ui';

type Props = { boards: BoardOption[]; selectedBoard: Board; onSelect: (board: Board) => void };

export function BoardOptions({ boards, selectedBoard, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const title = t('property.boards.title');

  return (
    <Section title={title} subtitle={boards.length > 1 ? t('property.boards.subtitle') : undefined}>
      <Column role="radiogroup" aria-label={title} gap="sm">
        {boards.map(({ board, amountCents }) => (
          <OptionCard
            key={board}
            role="radio"
            title={t(`catalogue.boards.${board}`)}
            subtitle={t(`property.boards.descriptions.${board}`)}
            value={amountCents > 0 ? `+${formatPrice(amountCents)}` : t('property.boards.included')}
            isSelected={board === selectedBoard}
            onPress={() => onSelect(board)}
          />
        ))}
      </Column>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueLines } from './ValueLines';
import { useCriteriaFormatters } from '../../../hooks/search/useCriteriaFormatters';
import { useFormatters } from '../../../i18n/useFormatters';
import type { PricedEntry } from '../../../utils/favourites/favouriteEntries';

type Props = { entry: PricedEntry };
type AmountProps = Props & { cents: number | null; details?: string[] };

/** An entry that cannot be booked shows no amount, because nobody can pay it. */
function Amount({ entry, cents, details }: AmountProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  if (entry.offer.unbookableReason || cents === null) {
    return <ValueLines details={[t('favourites.comparison.noPrice')]} />;
  }
  return <ValueLines variant="heading" value={formatPrice(cents)} details={details} />;
}

export function TotalValue({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const { formatAge } = useCriteriaFormatters();
  const { favourite, offer } = entry;
  if (offer.unbookableReason) {
    return <ValueLines value={t(`catalogue.unbookableReasons.${offer.unbookableReason}`)} />;
  }
  const party = t('favourites.forParty', { party: formatParty(favourite) });
  const ages = favourite.childAges.map((age) => formatAge(age)).join(', ');
  // A narrow column would otherwise wrap between a number and its noun.
  const description = (ages ? `${party} (${ages})` : party).replace(/(\d) /g, '$1\u00A0');
  return <Amount entry={entry} cents={offer.totalCents} details={[description]} />;
}

export function PricePerPersonValue({ entry }: Props): ReactNode {
  return <Amount entry={entry} cents={entry.offer.pricePerPersonCents} />;
}

export function DepositValue({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { depositCents, unbookableReason } = entry.offer;
  if (depositCents === null && !unbookableReason) {
    return (
      <ValueLines
        value={t('favourites.comparison.noDeposit')}
        details={[t('favourites.comparison.fullPayment')]}
      />
    );
  }
  return <Amount entry={entry} cents={depositCents} />;
}

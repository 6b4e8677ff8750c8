import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutFrame } from '../../components/checkout/CheckoutFrame';
import { DraftGate } from '../../components/checkout/DraftGate';
import { QueryFallback } from '../../components/common';
import { ExtraOptions } from '../../components/price';
import { CardsSkeleton, Notice } from '../../components/ui';
import { useDeparture } from '../../hooks/property/useDeparture';
import { updateDraft } from '../../store/bookingDraft';
import { computeTotalWithExtras, type BookingDraft } from '../../utils/checkout/bookingDraft';
import { computeSelectionPrice } from '../../utils/offers/selectionPrice';

type StepProps = { draft: BookingDraft };

export function CheckoutExtrasScreen(): ReactNode {
  return <DraftGate>{(draft) => <ExtrasStep draft={draft} />}</DraftGate>;
}

function ExtrasStep({ draft }: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const departureQuery = useDeparture(draft.departure.id, draft.party);
  const departure = departureQuery.data;
  const price = departure && computeSelectionPrice(departure, draft);
  // Lines that add up to another total belong to a price change that the next step will report.
  const priceLines = price?.totalCents === draft.totalCents ? price.priceLines : undefined;

  function selectExtras(extraIds: string[]): void {
    const totalCents = computeTotalWithExtras(draft, departure?.extras ?? [], extraIds);
    updateDraft({ extraIds, totalCents, acceptance: null });
  }

  return (
    <CheckoutFrame
      step="CheckoutExtras"
      draft={draft}
      totalBarProps={{ priceLines }}
      action={{ label: t('common.continue'), onPress: () => navigation.navigate('CheckoutPlan') }}
    >
      {departure ? (
        <>
          <Notice
            tone="success"
            message={t(
              departure.extras.length > 0
                ? 'checkout.extras.introduction'
                : 'checkout.extras.empty',
            )}
          />
          <ExtraOptions
            extras={departure.extras}
            selectedIds={draft.extraIds}
            onChange={selectExtras}
          />
        </>
      ) : (
        <QueryFallback
          query={departureQuery}
          skeleton={<CardsSkeleton cardHeights={[60, 110, 110, 110]} />}
        />
      )}
    </CheckoutFrame>
  );
}

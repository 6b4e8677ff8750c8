import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import { CheckoutFrame } from '../../components/checkout/CheckoutFrame';
import { ContactCard } from '../../components/checkout/ContactCard';
import { DraftGate } from '../../components/checkout/DraftGate';
import { TravellerCard } from '../../components/checkout/TravellerCard';
import { TravellersSkeleton } from '../../components/checkout/TravellersSkeleton';
import { Notice } from '../../components/ui';
import { useDraftForm } from '../../hooks/checkout/useDraftForm';
import { useOfferAction } from '../../hooks/checkout/useOfferAction';
import { usePrefill } from '../../hooks/checkout/usePrefill';
import { useQuoteReview } from '../../hooks/checkout/useQuoteReview';
import { useScrollToError } from '../../hooks/checkout/useScrollToError';
import { useTravellersSubmission } from '../../hooks/checkout/useTravellersSubmission';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import type { ScreenProps } from '../../navigation/routes';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { findUnbookableReason } from '../../utils/offers/unbookableReasons';
import type { TravellerFieldPath } from '../../utils/travellers/travellers';

type StepProps = { draft: BookingDraft; invalidFields?: TravellerFieldPath[] };

export function CheckoutTravellersScreen({ route }: ScreenProps<'CheckoutTravellers'>): ReactNode {
  return <DraftGate>{(draft) => <TravellersStep draft={draft} {...route.params} />}</DraftGate>;
}

function TravellersStep({ draft, invalidFields }: StepProps): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm(invalidFields);
  const review = useQuoteReview(draft);
  const submission = useTravellersSubmission(draft, () => review.quote.refetch());
  const errorMessage = useErrorMessage(submission.error);
  const isPartyInvalid = getErrorCode(submission.error) === 'invalid_party';
  const offerAction = useOfferAction(draft, findUnbookableReason(submission.error));
  const scrollRef = useScrollToError(submission.error);
  usePrefill(draft, form);

  return (
    <CheckoutFrame
      step="CheckoutTravellers"
      draft={draft}
      review={review}
      changePrompt={submission.changePrompt}
      scrollRef={scrollRef}
      action={{
        label: t('common.continue'),
        isDisabled: !draft.isPrefilled,
        isPending: submission.isPending,
        onPress: form.handleSubmit(submission.submitTravellers),
      }}
    >
      {errorMessage ? (
        <Notice
          tone="error"
          title={isPartyInvalid ? t('checkout.travellers.checkBirthDates') : undefined}
          message={errorMessage}
          action={offerAction}
        />
      ) : (
        <Notice tone="info" message={t('checkout.travellers.introduction')} />
      )}
      {draft.isPrefilled ? (
        <>
          {draft.slots.map((_, slotIndex) => (
            <TravellerCard key={slotIndex} form={form} slots={draft.slots} slotIndex={slotIndex} />
          ))}
          <ContactCard form={form} />
        </>
      ) : (
        <TravellersSkeleton travellerCount={draft.slots.length} />
      )}
    </CheckoutFrame>
  );
}

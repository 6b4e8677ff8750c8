import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountDueCard } from '../../components/checkout/AmountDueCard';
import { BookingReview } from '../../components/checkout/BookingReview';
import { CheckoutFrame } from '../../components/checkout/CheckoutFrame';
import { DraftGate } from '../../components/checkout/DraftGate';
import { SubmissionNotices } from '../../components/checkout/SubmissionNotices';
import { QueryFallback } from '../../components/common';
import { PaymentMethodOptions } from '../../components/payments';
import { CardsSkeleton, Column } from '../../components/ui';
import { useBookingSubmission } from '../../hooks/checkout/useBookingSubmission';
import { useDoubleTapGuard } from '../../hooks/checkout/useDoubleTapGuard';
import { useQuoteReview } from '../../hooks/checkout/useQuoteReview';
import { useScrollToError } from '../../hooks/checkout/useScrollToError';
import { useBackOverride } from '../../hooks/common/useBackOverride';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { usePaymentMethods } from '../../hooks/payments/usePaymentMethods';
import { useFormatters } from '../../i18n/useFormatters';
import type { StackNavigation } from '../../navigation/routes';
import { updateDraft } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { findSchedule } from '../../utils/checkout/quoteChanges';

type StepProps = { draft: BookingDraft };

export function CheckoutMethodScreen(): ReactNode {
  return <DraftGate>{(draft) => <MethodStep draft={draft} />}</DraftGate>;
}

function MethodStep({ draft }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation<StackNavigation>();
  const isOnline = useIsOnline();
  // The button that books appears where the plan step's Continue was.
  const isTapGuardActive = useDoubleTapGuard();
  const review = useQuoteReview(draft);
  const paymentMethods = usePaymentMethods(draft.method);
  const submission = useBookingSubmission(draft, paymentMethods.selectedMethod, review.quote);
  const scrollRef = useScrollToError(submission.error);
  const quote = review.quote.data;
  const firstEntry = quote && findSchedule(quote, draft.plan)?.[0];
  const totalLabel =
    firstEntry && draft.plan !== 'full'
      ? t('checkout.method.totalLabel', { amount: formatPrice(firstEntry.amountCents) })
      : undefined;

  // An edit made while the request runs would not be in the booking that is then paid.
  useBackOverride(() => {}, submission.isPending);

  // Confirming a change resets the acceptance, which only the plan step can give again.
  useEffect(() => {
    if (!draft.acceptance && navigation.isFocused()) {
      navigation.popTo('CheckoutPlan');
    }
  }, [draft.acceptance, navigation]);

  return (
    <CheckoutFrame
      step="CheckoutMethod"
      draft={draft}
      review={review}
      changePrompt={submission.changePrompt}
      scrollRef={scrollRef}
      totalBarProps={{ isStacked: true, label: totalLabel, isTouchDisabled: isTapGuardActive }}
      action={{
        label: t('checkout.method.submit'),
        isDisabled: !isOnline || !quote,
        isPending: submission.isPending,
        onPress: submission.submitBooking,
      }}
    >
      {!submission.isPending && <SubmissionNotices error={submission.error} />}
      {quote ? (
        <Column gap="md" style={{ pointerEvents: submission.isPending ? 'none' : 'auto' }}>
          {firstEntry && <AmountDueCard plan={draft.plan} amountCents={firstEntry.amountCents} />}
          <PaymentMethodOptions
            {...paymentMethods}
            onSelect={(method) => updateDraft({ method })}
          />
          <BookingReview draft={draft} quote={quote} />
        </Column>
      ) : (
        <QueryFallback
          query={review.quote}
          skeleton={<CardsSkeleton cardHeights={[74, 70, 70, 200]} />}
        />
      )}
    </CheckoutFrame>
  );
}

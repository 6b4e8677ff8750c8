import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import type { PaymentPlan } from '../../../api/generated';
import { CheckoutFrame } from '../../components/checkout/CheckoutFrame';
import { ConditionsCard } from '../../components/checkout/ConditionsCard';
import { DraftGate } from '../../components/checkout/DraftGate';
import { PlanOptions } from '../../components/checkout/PlanOptions';
import { QueryFallback } from '../../components/common';
import { CardsSkeleton, Notice } from '../../components/ui';
import { useQuoteReview } from '../../hooks/checkout/useQuoteReview';
import { updateDraft } from '../../store/bookingDraft';
import { useReducedMotion } from '../../theme';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { findSchedule } from '../../utils/checkout/quoteChanges';

type StepProps = { draft: BookingDraft };

export function CheckoutPlanScreen(): ReactNode {
  return <DraftGate>{(draft) => <PlanStep draft={draft} />}</DraftGate>;
}

function PlanStep({ draft }: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const review = useQuoteReview(draft);
  const quote = review.quote.data;
  const schedule = quote && findSchedule(quote, draft.plan);

  function scrollToError(): void {
    scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  function showError(): void {
    setIsErrorVisible(true);
    scrollToError();
  }

  function selectPlan(plan: PaymentPlan): void {
    if (plan !== draft.plan) {
      setIsErrorVisible(false);
      updateDraft({ plan, acceptance: null });
    }
  }

  function toggleAcceptance(): void {
    if (!schedule) {
      showError();
      return;
    }
    setIsErrorVisible(false);
    updateDraft({
      acceptance: draft.acceptance ? null : { schedule, termsVersion: quote.termsVersion },
    });
  }

  return (
    <CheckoutFrame
      step="CheckoutPlan"
      draft={draft}
      review={review}
      scrollRef={scrollRef}
      action={{
        label: t('common.continue'),
        isDisabled: !quote,
        onPress: draft.acceptance ? () => navigation.navigate('CheckoutMethod') : showError,
      }}
    >
      {quote ? (
        <>
          <PlanOptions
            quote={quote}
            departureDate={draft.departure.date}
            selectedPlan={draft.plan}
            onSelect={selectPlan}
          />
          <ConditionsCard
            version={quote.termsVersion}
            countryCode={draft.departure.property.countryCode}
            isAccepted={draft.acceptance !== null}
            onToggle={toggleAcceptance}
          />
        </>
      ) : (
        <QueryFallback
          query={review.quote}
          skeleton={<CardsSkeleton cardHeights={[70, 70, 70, 240]} />}
        />
      )}
      {isErrorVisible && (
        <View onLayout={scrollToError}>
          <Notice
            tone="error"
            message={t(schedule ? 'checkout.plan.acceptanceMissing' : 'checkout.plan.planMissing')}
          />
        </View>
      )}
    </CheckoutFrame>
  );
}

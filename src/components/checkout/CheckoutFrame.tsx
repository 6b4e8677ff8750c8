import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { QuoteChangeSheet } from './QuoteChangeSheet';
import { StepProgress } from './StepProgress';
import { TripSummary } from './TripSummary';
import { UnbookableOffer } from './UnbookableOffer';
import type { ChangePrompt, QuoteReview } from '../../hooks/checkout/useQuoteReview';
import { updateDraft } from '../../store/bookingDraft';
import { useTheme } from '../../theme';
import {
  CHECKOUT_STEPS,
  getStepNumber,
  type BookingDraft,
  type CheckoutStep,
} from '../../utils/checkout/bookingDraft';
import { Screen, ScrollContent } from '../common';
import { TotalBar } from '../price';
import { useIsKeyboardVisible } from '../ui';

type TotalBarProps = ComponentProps<typeof TotalBar>;

type Props = {
  step: CheckoutStep;
  draft: BookingDraft;
  action: TotalBarProps['action'];
  totalBarProps?: Partial<TotalBarProps>;
  review?: QuoteReview;
  /** A change that the step's own request found. */
  changePrompt?: ChangePrompt;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** What every step shares: progress, trip summary, live total and the outcome of a re-quote. */
export function CheckoutFrame({
  step,
  draft,
  action,
  totalBarProps,
  review,
  changePrompt = review?.changePrompt,
  scrollRef,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  // With large text, the bar and the keyboard together would leave no room for a field.
  const isBarHidden = useIsKeyboardVisible() && isLargeText;
  const stepNumber = getStepNumber(step);
  const quote = review?.quote.data;
  const unbookableReason = review?.unbookableReason;
  const onPress = review?.hasUnconfirmedChange ? review.quote.refetch : action.onPress;
  useFocusEffect(useCallback(() => updateDraft({ step }), [step]));

  return (
    <Screen
      title={t(`checkout.titles.${step}`)}
      subtitle={t('checkout.step', { stepNumber, stepCount: CHECKOUT_STEPS.length })}
      footer={
        !unbookableReason &&
        !isBarHidden && (
          <TotalBar
            totalCents={quote?.totalCents ?? draft.totalCents}
            priceLines={quote?.priceLines}
            action={{ ...action, onPress }}
            {...totalBarProps}
          />
        )
      }
    >
      <StepProgress stepNumber={stepNumber} />
      <ScrollContent ref={scrollRef}>
        <TripSummary draft={draft} />
        {unbookableReason ? <UnbookableOffer draft={draft} reason={unbookableReason} /> : children}
      </ScrollContent>
      {changePrompt && <QuoteChangeSheet {...changePrompt} plan={draft.plan} />}
    </Screen>
  );
}

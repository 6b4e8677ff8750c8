import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentPlan, PlanOffer, Quote, UnavailablePlan } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { countDaysBetween, type IsoDate } from '../../utils/dates';
import { ScheduleTimeline } from '../payments';
import { Column, Icon, OptionCard, Row, Text } from '../ui';

type Props = {
  quote: Quote;
  departureDate: IsoDate;
  selectedPlan: PaymentPlan;
  onSelect: (plan: PaymentPlan) => void;
};
type OptionProps = PlanOffer & { today: IsoDate; isSelected: boolean; onPress: () => void };
type NoteProps = UnavailablePlan & { remainingDayCount: number };

export function PlanOptions({ quote, departureDate, selectedPlan, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const remainingDayCount = countDaysBetween(quote.today, departureDate);
  return (
    <>
      <Column role="radiogroup" aria-label={t('checkout.plan.title')} gap="sm">
        {quote.plans.map((planOffer) => (
          <PlanOption
            key={planOffer.plan}
            {...planOffer}
            today={quote.today}
            isSelected={planOffer.plan === selectedPlan}
            onPress={() => onSelect(planOffer.plan)}
          />
        ))}
      </Column>
      {quote.unavailablePlans.map((unavailablePlan) => (
        <UnavailablePlanNote
          key={unavailablePlan.plan}
          {...unavailablePlan}
          remainingDayCount={remainingDayCount}
        />
      ))}
    </>
  );
}

function PlanOption({ plan, schedule, today, isSelected, onPress }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDateWithArticle } = useFormatters();
  const [firstAmount, secondAmount] = schedule.map((entry) => formatPrice(entry.amountCents));
  const [, secondDate, thirdDate] = schedule.map((entry) =>
    formatDateWithArticle(entry.dueDate, 'short'),
  );
  const hasTimeline = isSelected && plan !== 'full';

  return (
    <OptionCard
      role="radio"
      title={t(`checkout.plan.names.${plan}`)}
      subtitle={
        hasTimeline
          ? t('checkout.plan.noExtraCost')
          : t(`checkout.plan.summaries.${plan}`, { secondAmount, secondDate, thirdDate })
      }
      value={
        plan === 'full' ? firstAmount : t('checkout.plan.amountToday', { amount: firstAmount })
      }
      isSelected={isSelected}
      onPress={onPress}
    >
      {hasTimeline && <ScheduleTimeline plan={plan} schedule={schedule} today={today} />}
    </OptionCard>
  );
}

function UnavailablePlanNote({ plan, reason, threshold, remainingDayCount }: NoteProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const planName = t(`checkout.plan.names.${plan}`);
  return (
    <Row align="flex-start">
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {reason === 'total_too_low'
          ? t('checkout.plan.totalTooLow', { plan: planName, minTotal: formatPrice(threshold) })
          : t('checkout.plan.departureTooSoon', {
              plan: planName,
              minDayCount: threshold,
              count: remainingDayCount,
            })}
      </Text>
    </Row>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeComparison } from './ChangeComparison';
import type { PaymentPlan, ScheduleEntry } from '../../../api/generated';
import { useAgeFormatter } from '../../hooks/checkout/useAgeFormatter';
import type { ChangePrompt } from '../../hooks/checkout/useQuoteReview';
import { useFormatters } from '../../i18n/useFormatters';
import type { AgeChange, Difference, QuoteChange } from '../../utils/checkout/quoteChanges';
import { Badge, Button, Column, Sheet, Text } from '../ui';

type Props = ChangePrompt & { plan: PaymentPlan };
type ChangeKind = 'increase' | 'decrease' | 'plan' | 'schedule' | 'terms';
type TotalProps = { totalCents: Difference<number>; ageChanges: AgeChange[] };
type ScheduleProps = { schedule: Difference<ScheduleEntry[]>; reason: string };

function isPlanRemoved({ schedule }: QuoteChange): boolean {
  return schedule?.newValue.length === 0;
}

function getChangeKind(change: QuoteChange): ChangeKind {
  const { totalCents, schedule } = change;
  if (totalCents) {
    return totalCents.newValue > totalCents.oldValue ? 'increase' : 'decrease';
  }
  if (schedule) {
    return isPlanRemoved(change) ? 'plan' : 'schedule';
  }
  return 'terms';
}

/** Shows what a re-quote changed, old beside new, and asks for confirmation. */
export function QuoteChangeSheet({ change, plan, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { totalCents, schedule, termsVersion, ageChanges = [] } = change;
  // The only entry of a full payment is the total itself.
  const isScheduleRedundant = plan === 'full' && totalCents !== undefined;

  function getScheduleReason(): string {
    if (isPlanRemoved(change)) {
      return t('checkout.change.planRemoved', { plan: t(`checkout.plan.names.${plan}`) });
    }
    return t(
      totalCents ? 'checkout.change.scheduleFollowsTotal' : 'checkout.change.scheduleFollowsDate',
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`checkout.change.titles.${getChangeKind(change)}`)}
      footer={
        <>
          <Button
            label={t(totalCents ? 'checkout.change.acceptTotal' : 'checkout.change.reviewPlan')}
            onPress={onConfirm}
          />
          {ageChanges.length > 0 && (
            <Button
              variant="secondary"
              label={t('checkout.change.correctBirthDates')}
              onPress={onClose}
            />
          )}
        </>
      }
    >
      {totalCents && <TotalChange totalCents={totalCents} ageChanges={ageChanges} />}
      {schedule && !isScheduleRedundant && (
        <ScheduleChange schedule={schedule} reason={getScheduleReason()} />
      )}
      {termsVersion && (
        <ChangeComparison
          reason={t('checkout.change.termsReason')}
          difference={termsVersion}
          renderValue={(version) => (
            <Text weight="bold">{t('checkout.terms.version', { version })}</Text>
          )}
        />
      )}
    </Sheet>
  );
}

function TotalChange({ totalCents, ageChanges }: TotalProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const formatAge = useAgeFormatter();
  const differenceCents = totalCents.newValue - totalCents.oldValue;
  const amount = formatPrice(Math.abs(differenceCents));
  const ageReasons = ageChanges.map(({ firstName, oldValue, newValue }) =>
    t('checkout.change.ageReason', {
      firstName,
      oldAge: formatAge(oldValue),
      newAge: formatAge(newValue),
    }),
  );

  return (
    <Column gap="md">
      <ChangeComparison
        reason={ageReasons.join(' ') || t('checkout.change.rateReason')}
        difference={totalCents}
        renderValue={(cents) => <Text variant="title">{formatPrice(cents)}</Text>}
      />
      {differenceCents > 0 ? (
        <Badge tone="warning" icon="arrow-up" label={t('checkout.change.increase', { amount })} />
      ) : (
        <Badge tone="success" icon="arrow-down" label={t('checkout.change.decrease', { amount })} />
      )}
    </Column>
  );
}

function ScheduleChange({ schedule, reason }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormatters();

  function renderEntries(entries: ScheduleEntry[]): ReactNode {
    if (entries.length === 0) {
      return <Text weight="bold">{t('checkout.change.planUnavailable')}</Text>;
    }
    return entries.map(({ amountCents, dueDate }, entryIndex) => (
      <Column key={entryIndex}>
        <Text weight="bold">{formatPrice(amountCents)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(dueDate, 'shortWithYear')}
        </Text>
      </Column>
    ));
  }

  return <ChangeComparison reason={reason} difference={schedule} renderValue={renderEntries} />;
}

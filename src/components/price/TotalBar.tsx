import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PriceLines } from './PriceLines';
import { TotalSummary } from './TotalSummary';
import { useTotalAnnouncement } from './useTotalAnnouncement';
import type { PriceLine } from '../../../api/generated';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { spacing, useTheme } from '../../theme';
import { Button, Column, Row, Sheet, Text, Touchable, type Action } from '../ui';

type Props = {
  /** The caption of the total. */
  label?: string;
  /** Undefined while the total is loading. */
  totalCents: number | undefined;
  /** Undefined while the breakdown is loading. */
  priceLines: PriceLine[] | undefined;
  action: Action & { isPending?: boolean; isDisabled?: boolean };
  /** Puts the button below the total, for a long label. */
  isStacked?: boolean;
  /** Ignores touches, without the look of a disabled button. */
  isTouchDisabled?: boolean;
  /** Shown in the breakdown sheet, above the price lines. */
  children?: ReactNode;
};

/** The content of a bottom bar: the live total, which opens its breakdown, and the action. */
export function TotalBar({
  label,
  totalCents,
  priceLines,
  action,
  isStacked = false,
  isTouchDisabled = false,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const breakdown = useDisclosure();
  const hasBreakdown = totalCents !== undefined && priceLines !== undefined;
  const Layout = isStacked || isLargeText ? Column : Row;
  useTotalAnnouncement(totalCents);

  return (
    <Column style={{ pointerEvents: isTouchDisabled ? 'none' : 'auto' }}>
      <Layout gap="sm" justify="space-between">
        <Touchable
          role="button"
          accessibilityHint={t('property.price.breakdownHint')}
          disabled={!hasBreakdown}
          onPress={breakdown.onOpen}
          style={styles.total}
        >
          <TotalSummary
            label={label ?? t('property.price.totalWithTaxes')}
            totalCents={totalCents}
            hasBreakdown={hasBreakdown}
            isFullWidth={isStacked}
          />
        </Touchable>
        <Button {...action} style={isStacked ? styles.stackedAction : styles.action} />
      </Layout>
      <Sheet {...breakdown} title={t('property.price.breakdown')}>
        {children}
        {hasBreakdown && <PriceLines priceLines={priceLines} totalCents={totalCents} />}
        <Text variant="caption" color="textSecondary">
          {t('property.price.inclusionNote')}
        </Text>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 1, justifyContent: 'center' },
  action: { minWidth: 120 },
  stackedAction: { paddingHorizontal: spacing.sm },
});

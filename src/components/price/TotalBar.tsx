import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { PriceLines } from './PriceLines';
import type { PriceLine } from '../../../api/generated';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useFormatters } from '../../i18n/useFormatters';
import { typography, useTheme } from '../../theme';
import {
  Button,
  Column,
  Icon,
  Row,
  Sheet,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
  type Action,
} from '../ui';

type Props = {
  /** The caption above the total. */
  label?: string;
  /** Undefined while the total is loading. */
  totalCents: number | undefined;
  /** Undefined while the breakdown is loading. */
  priceLines: PriceLine[] | undefined;
  action: Action & { isPending?: boolean; isDisabled?: boolean };
  /** Puts the button below the total, for a long label. */
  isStacked?: boolean;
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
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const breakdown = useDisclosure();
  const hasBreakdown = totalCents !== undefined && priceLines !== undefined;
  const linkColor = hasBreakdown ? 'primary' : 'textSecondary';
  const Layout = isStacked || isLargeText ? Column : Row;
  useTotalAnnouncement(totalCents);

  return (
    <Column>
      <Layout gap="sm" justify="space-between">
        <Touchable
          role="button"
          accessibilityHint={t('property.price.breakdownHint')}
          disabled={!hasBreakdown}
          onPress={breakdown.onOpen}
          style={styles.total}
        >
          <Text variant="caption" color="textSecondary">
            {label ?? t('property.price.totalWithTaxes')}
          </Text>
          <Row>
            <TotalAmount totalCents={totalCents} />
            {isLargeText && <Icon name="chevron-up" size={28} color={linkColor} />}
          </Row>
          {!isLargeText && (
            <Row gap="xs">
              <Text variant="caption" weight="bold" color={linkColor}>
                {t('property.price.breakdown')}
              </Text>
              <Icon name="chevron-up" size={14} color={linkColor} />
            </Row>
          )}
        </Touchable>
        <Button {...action} style={styles.action} />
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

function TotalAmount({ totalCents }: Pick<Props, 'totalCents'>): ReactNode {
  const { formatPrice } = useFormatters();
  const { fontScale } = useTheme();

  if (totalCents === undefined) {
    return (
      <Skeleton>
        <SkeletonBlock height={typography.headline.lineHeight * fontScale} width={130} />
      </Skeleton>
    );
  }
  return (
    <Text variant="headline" testID="live-total">
      {formatPrice(totalCents)}
    </Text>
  );
}

/** Announces each change of `totalCents`, but not on the screens lower in the stack. */
function useTotalAnnouncement(totalCents: number | undefined): void {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isFocused = useIsFocused();
  const previousCentsRef = useRef(totalCents);

  useEffect(() => {
    if (totalCents === undefined) {
      return;
    }
    const hasChanged = totalCents !== (previousCentsRef.current ?? totalCents);
    previousCentsRef.current = totalCents;
    if (hasChanged && isFocused) {
      const message = t('property.price.newTotal', { total: formatPrice(totalCents) });
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [totalCents, isFocused, formatPrice, t]);
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
  action: { minWidth: 120 },
});

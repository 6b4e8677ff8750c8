import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TermsText } from './TermsText';
import { useTerms } from '../../hooks/checkout/useTerms';
import { spacing } from '../../theme';
import { QueryFallback } from '../common';
import { Card, CardsSkeleton, Divider, OptionRow, Text, TextButton } from '../ui';

type Props = { version: number; countryCode: string; isAccepted: boolean; onToggle: () => void };

/** The published payment conditions. They can be accepted only once they have loaded. */
export function ConditionsCard({ version, countryCode, isAccepted, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useTerms(version, countryCode);
  if (!terms.data) {
    return (
      <QueryFallback isCompact query={terms} skeleton={<CardsSkeleton cardHeights={[300]} />} />
    );
  }
  return (
    <Card gap="xs" style={styles.card}>
      <Text role="heading" variant="heading">
        {t('checkout.terms.sections.paymentConditions')}
      </Text>
      <TermsText variant="caption" text={terms.data.paymentConditions} />
      <TextButton
        label={t('checkout.plan.readTerms')}
        onPress={() => navigation.navigate('Terms', { version, countryCode })}
      />
      <Divider />
      <OptionRow
        role="checkbox"
        title={t('checkout.plan.accept')}
        subtitle={t('checkout.plan.acceptScope')}
        isSelected={isAccepted}
        onPress={onToggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column, Icon, ListCard, Text, Touchable } from '../ui';

const SAMPLES = [
  { name: 'family', icon: 'sunny-outline' },
  { name: 'greece', icon: 'airplane-outline' },
  { name: 'newYear', icon: 'wine-outline' },
  { name: 'budget', icon: 'wallet-outline' },
] as const;

type Props = { onSelect: (text: string) => void };

export function SamplePrompts({ onSelect }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="sm" style={styles.section}>
      <Text role="heading" variant="heading">
        {t('assistant.samplesTitle')}
      </Text>
      <ListCard>
        {SAMPLES.map(({ name, icon }) => {
          const text = t(`assistant.samples.${name}`);
          return (
            <Touchable key={name} role="button" onPress={() => onSelect(text)} style={styles.row}>
              <Icon name={icon} size={22} color="primary" />
              <Text style={styles.text}>{text}</Text>
              <Icon name="arrow-forward" size={18} color="textSecondary" />
            </Touchable>
          );
        })}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '../../utils/account/signIn';
import { Column, Row, Text, useAnnouncement } from '../ui';

type Props = { code: string; onChange: (code: string) => void; errorMessage?: string };

/** One real input lies over the boxes, so that paste, autofill and screen readers work. */
export function CodeInput({ code, onChange, errorMessage }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);
  useAnnouncement(errorMessage);

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden align="stretch">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                !!errorMessage && styles.invalidBox,
                isFocused && digitIndex === activeIndex && styles.activeBox,
              ]}
            >
              <Text variant="headline">{code[digitIndex] ?? ' '}</Text>
            </View>
          ))}
        </Row>
        {/* maxLength would truncate a pasted "123 456", and caretHidden disables Android's Paste. */}
        <TextInput
          autoFocus
          aria-label={t('signIn.codeLabel')}
          accessibilityHint={errorMessage}
          value={code}
          onChangeText={(text) => onChange(parseSignInCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage ? (
        <Text role="alert" variant="caption" color="accent">
          {errorMessage}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));

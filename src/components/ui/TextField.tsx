import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import {
  createThemedStyles,
  fontFamilies,
  MAX_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../theme';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Leaves `label` to screen readers, for a field that its heading already names. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  icon,
  trailing,
  style,
  returnKeyType,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const note = errorMessage ?? hint;
  const returnKeyLabel =
    returnKeyType === 'next' || returnKeyType === 'done'
      ? t(`common.returnKeys.${returnKeyType}`)
      : undefined;
  useAnnouncement(errorMessage);

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" weight="semibold" color="textSecondary">
          {label}
        </Text>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          returnKeyType={returnKeyType}
          // An iOS number pad has no return key. The button that replaces it is in English by default.
          inputAccessoryViewButtonLabel={returnKeyLabel}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      {note ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'accent' : 'textSecondary'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { textAlignVertical: 'top' },
}));

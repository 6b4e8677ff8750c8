import { RangeSlider } from '@react-native-assets/slider';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import {
  formatPriceInput,
  parsePriceCents,
  type PriceRangeErrors,
  type PriceRangeText,
} from '../../utils/search/priceRange';
import { Column, Text, TextField, type TextFieldProps } from '../ui';

const SLIDER_MAX_CENTS = 400_000;
const SLIDER_STEP_CENTS = 5_000;
const THUMB_SIZE = 28;

type Props = {
  text: PriceRangeText;
  errors: PriceRangeErrors;
  minInputRef: RefObject<TextInput | null>;
  maxInputRef: RefObject<TextInput | null>;
  onChange: (text: PriceRangeText) => void;
  onBlur: () => void;
  onSlidingChange: (isSliding: boolean) => void;
};

export function PriceRangeField({
  text,
  errors,
  minInputRef,
  maxInputRef,
  onChange,
  onBlur,
  onSlidingChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function getFieldProps(bound: keyof PriceRangeText): TextFieldProps {
    const error = errors[bound];
    return {
      label: t(`results.price.${bound}.label`),
      placeholder: t(`results.price.${bound}.placeholder`),
      value: text[bound],
      errorMessage: error && t(`results.price.${error}`),
      inputMode: 'decimal',
      trailing: (
        <Text aria-hidden color="textSecondary">
          €
        </Text>
      ),
      onChangeText: (value) => onChange({ ...text, [bound]: value }),
      onBlur,
    };
  }

  return (
    <Column gap="xs">
      <Text role="heading" variant="heading">
        {t('results.price.title')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('results.price.hint')}
      </Text>
      <PriceSlider text={text} onChange={onChange} onSlidingChange={onSlidingChange} />
      <Column gap="md" style={styles.fields}>
        <Column style={styles.field}>
          <TextField
            {...getFieldProps('min')}
            ref={minInputRef}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => maxInputRef.current?.focus()}
          />
        </Column>
        <Column style={styles.field}>
          <TextField {...getFieldProps('max')} ref={maxInputRef} returnKeyType="done" />
        </Column>
      </Column>
    </Column>
  );
}

/** A thumb at its end of the track means no limit. */
function PriceSlider({
  text,
  onChange,
  onSlidingChange,
}: Pick<Props, 'text' | 'onChange' | 'onSlidingChange'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { language } = useFormatters();
  const minCents = Math.min(parsePriceCents(text.min) ?? 0, SLIDER_MAX_CENTS);
  const maxCents = Math.min(parsePriceCents(text.max) ?? SLIDER_MAX_CENTS, SLIDER_MAX_CENTS);

  function changeRange([newMinCents, newMaxCents]: [number, number]): void {
    if (newMinCents !== minCents) {
      onChange({ ...text, min: newMinCents > 0 ? formatPriceInput(newMinCents, language) : '' });
    } else {
      const hasLimit = newMaxCents < SLIDER_MAX_CENTS;
      onChange({ ...text, max: hasLimit ? formatPriceInput(newMaxCents, language) : '' });
    }
  }

  return (
    <RangeSlider
      // The library's thumb labels cannot be translated, so screen readers use the text fields.
      aria-hidden
      range={[minCents, Math.max(minCents, maxCents)]}
      minimumValue={0}
      maximumValue={SLIDER_MAX_CENTS}
      step={SLIDER_STEP_CENTS}
      onValueChange={changeRange}
      onSlidingStart={() => onSlidingChange(true)}
      onSlidingComplete={() => onSlidingChange(false)}
      // At an end of the track, half of a thumb lies outside the slider.
      hitSlop={{ left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 }}
      inboundColor={colors.primary}
      outboundColor={colors.border}
      thumbTintColor={colors.surface}
      thumbSize={THUMB_SIZE}
      thumbStyle={styles.thumb}
      style={styles.slider}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  fields: { flexDirection: isLargeText ? 'column' : 'row' },
  field: { flex: isLargeText ? undefined : 1 },
  slider: {
    height: sizes.touchTarget,
    marginHorizontal: THUMB_SIZE / 2,
    marginVertical: spacing.xs,
  },
  thumb: { borderWidth: 3, borderColor: colors.primary },
}));

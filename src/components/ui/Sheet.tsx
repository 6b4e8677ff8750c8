import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  ScrollView,
  View,
  type Text as NativeText,
  type TextInput,
} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useSheetPresentation } from './useSheetPresentation';
import {
  createThemedStyles,
  MAX_HEADER_FONT_SCALE,
  radii,
  spacing,
  useReducedMotion,
} from '../../theme';

const SLIDE_DISTANCE = 320;
const SLIDE_DURATION_MS = 240;

type Props = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen instead of fitting the content, for content whose height changes. */
  isFullHeight?: boolean;
  /** Ignores touches and Android's Back, so that the user cannot dismiss the sheet. */
  isLocked?: boolean;
  /** False while a control in the content is dragged, since a scroll would take its touch. */
  isScrollEnabled?: boolean;
  /** On Android, `autoFocus` runs before the modal's window can show the keyboard. */
  initialFocusRef?: RefObject<TextInput | null>;
};

/** `children` and `footer` are mounted only while the sheet is open. */
export function Sheet({
  isOpen,
  onClose,
  title,
  children,
  footer,
  isFullHeight = false,
  isLocked = false,
  isScrollEnabled = true,
  initialFocusRef,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const slideOffset = useSlideOffset(isOpen && !isMotionReduced);
  const { sheetRef, handleShow, handleDismiss } = useSheetPresentation(isOpen, onClose);
  const titleRef = useRef<NativeText>(null);

  function setInitialFocus(): void {
    if (initialFocusRef) {
      initialFocusRef.current?.focus();
    } else if (titleRef.current) {
      // A screen reader would start on the library's backdrop, which cannot be given a label.
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <RawBottomSheet
      ref={sheetRef}
      draggable
      closeOnPressBack={!isLocked}
      closeOnPressMask={!isLocked}
      openDuration={0}
      closeDuration={0}
      onClose={handleDismiss}
      customModalProps={{
        'aria-label': title,
        animationType: isMotionReduced ? 'none' : 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onShow: () => {
          handleShow();
          setInitialFocus();
        },
      }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{
        wrapper: [
          styles.backdrop,
          { paddingTop: insets.top + spacing.md },
          isLocked && styles.locked,
        ],
        container: [styles.sheet, isFullHeight && styles.fullHeight, { top: slideOffset }],
        draggableIcon: styles.handle,
      }}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={isLocked ? undefined : onClose}
        style={styles.body}
      >
        <Row style={styles.header}>
          <Column testID="header-titles" flex={1}>
            <Text
              ref={titleRef}
              accessible
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          </Column>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.close')}
            isDisabled={isLocked}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          scrollEnabled={isScrollEnabled}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <BottomBar>{footer}</BottomBar> : <View style={{ height: insets.bottom }} />}
      </View>
    </RawBottomSheet>
  );
}

/** The library animates a fixed height. The sheet fits its content, so it slides instead. */
function useSlideOffset(shouldSlideIn: boolean): Animated.Value {
  const [offset] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (shouldSlideIn) {
      offset.setValue(SLIDE_DISTANCE);
      Animated.timing(offset, {
        toValue: 0,
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    }
  }, [shouldSlideIn, offset]);
  return offset;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  locked: { pointerEvents: 'none' },
  fullHeight: { height: '100%' },
  handle: { width: 44, backgroundColor: colors.border },
  body: { flexGrow: 1, flexShrink: 1 },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
}));

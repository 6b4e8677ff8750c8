import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MAX_HEADER_FONT_SCALE, spacing } from '../../theme';
import { Column, IconButton, Row, Text } from '../ui';

const TITLE_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

/** `transparent` and `opaque` lie over the content; `inline` takes its own space. */
export type HeaderMode = 'inline' | 'transparent' | 'opaque';

type Props = { mode: HeaderMode; title: string; subtitle?: string; action?: ReactNode };

export function ScreenHeader({ mode, title, subtitle, action }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isCompact = subtitle !== undefined || mode !== 'inline';

  return (
    <Row gap="md" style={[styles.header, styles[mode], { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <Column testID="header-titles" flex={1} style={styles.titles}>
        {mode !== 'transparent' && (
          <>
            <Text role="heading" variant={isCompact ? 'heading' : 'title'} {...TITLE_TEXT_PROPS}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" {...TITLE_TEXT_PROPS}>
                {subtitle}
              </Text>
            ) : null}
          </>
        )}
      </Column>
      {action}
    </Row>
  );
}

const overlay = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  titles: { pointerEvents: 'none' },
  inline: {},
  transparent: { ...overlay, pointerEvents: 'box-none' },
  opaque: {
    ...overlay,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));

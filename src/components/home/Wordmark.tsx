import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme';
import { Text } from '../ui';

type Props = { isOnPicture?: boolean };

export function Wordmark({ isOnPicture = false }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Text
      variant="display"
      color={isOnPicture ? 'onPicture' : 'primary'}
      allowFontScaling={false}
      style={isOnPicture && styles.shadow}
    >
      {t('home.wordmark')}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shadow: {
    textShadowColor: colors.backdrop,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 4,
  },
}));

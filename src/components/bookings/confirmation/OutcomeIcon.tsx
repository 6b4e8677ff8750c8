import type { ReactNode } from 'react';

import { createThemedStyles, radii } from '../../../theme';
import { Column, Icon, type IconName } from '../../ui';

type Props = { name: IconName };

/** Replaces the illustration where the traveller's next step must be visible without scrolling. */
export function OutcomeIcon({ name }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.frame}>
      <Icon name={name} size={32} color="primary" />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: radii.full,
    backgroundColor: colors.primarySurface,
  },
}));

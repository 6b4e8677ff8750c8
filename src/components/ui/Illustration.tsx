import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, ClipPath, Defs, G, Path, Rect, Svg } from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { createThemedStyles, radii, useTheme, type ColorName } from '../../theme';

type Props = { icon: IconName; iconColor?: ColorName };

/** A sailing boat at sea, with an `icon` that names the state. */
export function Illustration({ icon, iconColor = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const clipId = useId();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={168} height={168} viewBox="0 0 168 168">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={84} cy={84} r={84} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={168} height={168} fill={colors.primarySurface} />
          <Circle cx={120} cy={52} r={26} fill={colors.star} opacity={0.18} />
          <Circle cx={120} cy={52} r={16} fill={colors.star} />
          <Path
            d="M20 62a7 7 0 0 1 5-12 11 11 0 0 1 21-2 7.5 7.5 0 0 1 3 14z"
            fill={colors.onPicture}
            opacity={0.9}
          />
          <Path d="M0 112q21-9 42 0t42 0 42 0 42 0v56H0z" fill={colors.primary} opacity={0.22} />
          <Path d="M80 34q30 30 32 68H80z" fill={colors.primary} />
          <Path d="M75 50v52H46q10-32 29-52z" fill={colors.onPicture} />
          <Path d="M42 107h76q-5 16-20 19H60q-14-4-18-19z" fill={colors.accent} />
          <Path d="M0 124q21 9 42 0t42 0 42 0 42 0v44H0z" fill={colors.primarySurface} />
          <Path d="M0 124q21 9 42 0t42 0 42 0 42 0v44H0z" fill={colors.primary} opacity={0.5} />
          <Path d="M0 144q21-9 42 0t42 0 42 0 42 0v24H0z" fill={colors.primary} opacity={0.8} />
        </G>
      </Svg>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={26} color={iconColor} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { alignSelf: 'center' },
  iconFrame: {
    position: 'absolute',
    right: -6,
    bottom: 2,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));

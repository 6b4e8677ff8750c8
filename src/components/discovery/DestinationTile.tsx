import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { DestinationSummary } from '../../../api/generated';
import type { StackNavigation } from '../../navigation/routes';
import { radii, spacing } from '../../theme';
import { RemotePicture } from '../common';
import { PictureScrim, Text, Touchable } from '../ui';

type Props = { destination: DestinationSummary; style?: StyleProp<ViewStyle> };

export function DestinationTile({ destination, style }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { region, destinationId, name, picture, propertyCount } = destination;

  function openDestination(): void {
    // The second tap of a double tap arrives after the screen has lost the focus.
    if (navigation.isFocused()) {
      navigation.push('Destination', { region, destinationId: destinationId ?? undefined });
    }
  }

  return (
    <Touchable role="button" onPress={openDestination} style={style}>
      <RemotePicture picture={picture} style={styles.picture}>
        <PictureScrim style={styles.scrim}>
          <Text weight="extrabold" color="onPicture">
            {name}
          </Text>
          <Text variant="small" color="onPicture">
            {t('results.propertyCount', { count: propertyCount })}
          </Text>
        </PictureScrim>
      </RemotePicture>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, borderRadius: radii.card },
  scrim: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

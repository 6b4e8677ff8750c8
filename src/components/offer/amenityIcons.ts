import type { Amenity } from '../../../api/generated';
import type { IconName } from '../ui';

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  pool: 'water-outline',
  private_beach: 'umbrella-outline',
  wifi: 'wifi-outline',
  spa: 'flower-outline',
  kids_club: 'balloon-outline',
  entertainment: 'musical-notes-outline',
  gym: 'barbell-outline',
  diving: 'fish-outline',
  water_sports: 'boat-outline',
  water_park: 'help-buoy-outline',
  air_conditioning: 'snow-outline',
  accessible: 'accessibility-outline',
};

import type { Mode } from '../../journey/journey';
import type { IconName } from '../design/Icon';

export const MODE_LABELS: Record<Mode, string> = {
  car: 'Car',
  motorbike: 'Motorbike',
  boat: 'Boat',
  plane: 'Plane',
  foot: 'Foot',
  bicycle: 'Bicycle',
};

export const MODE_ICONS: Record<Mode, IconName> = {
  car: 'car-side',
  motorbike: 'motorbike',
  boat: 'sail-boat',
  plane: 'airplane',
  foot: 'walk',
  bicycle: 'bike',
};

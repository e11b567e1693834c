import { Linking } from 'react-native';

import type { System } from '../types';

export const system: System = {
  openSettings: () => Linking.openSettings(),
};

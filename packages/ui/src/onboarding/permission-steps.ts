import type { App } from '@milestones/core/app';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Footprints from 'lucide-react-native/icons/footprints';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';

export interface PermissionStep {
  icon: LucideIcon;
  name: string;
  /** Left out on a device that was told not to track. */
  forTracking?: boolean;
  title: string;
  reason: string;
  /** What someone who hesitates would want to know. */
  promise: string;
  allow: string;
  /** The system would show its question. */
  isOpen: (ports: App['ports']) => Promise<boolean>;
  request: (ports: App['ports']) => Promise<void>;
}

export const PERMISSION_STEPS: readonly PermissionStep[] = [
  {
    icon: MapPin,
    name: 'Location',
    forTracking: true,
    title: 'Put yourself on the chart',
    reason: 'Your location tells the app when you’ve gone farther, higher or somewhere new.',
    promise: 'It stays on this device unless you sign in to sync.',
    allow: 'Allow location',
    isOpen: async ({ location }) => (await location.permission()).access === 'undetermined',
    request: ({ location }) => location.requestForeground(),
  },
  {
    icon: Footprints,
    name: 'Background location',
    forTracking: true,
    title: 'Leave it in your pocket',
    reason: 'Allow location all the time, and records are logged while the app is closed.',
    promise: 'It checks only when you move, which spares the battery.',
    allow: 'Allow always',
    isOpen: async ({ location }) => (await location.permission()).access === 'foreground',
    request: ({ location }) => location.requestAlways(),
  },
  {
    icon: BellRing,
    name: 'Notifications',
    title: 'Know the moment it happens',
    reason: 'Get a notification when you set a record or enter a new country or state.',
    promise: 'A long drive chimes once, not at every turn.',
    allow: 'Allow notifications',
    isOpen: async ({ notifications }) => (await notifications.permission()) === 'undetermined',
    request: ({ notifications }) => notifications.request(),
  },
  {
    icon: Images,
    name: 'Photos',
    title: 'Put a picture to each place',
    reason: 'Your photos know where they were taken, so they can fill in years of travel.',
    promise: 'They are read on this device, and you choose what is added.',
    allow: 'Allow photos',
    isOpen: async ({ photoLibrary }) => (await photoLibrary.access()) === 'undetermined',
    request: ({ photoLibrary }) => photoLibrary.request(),
  },
];

import type { Kind } from '@milestones/core/records/kinds';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';

export const KIND_ICONS: Readonly<Record<Kind, LucideIcon>> = {
  north: ArrowUpToLine,
  south: ArrowDownToLine,
  east: ArrowRightToLine,
  west: ArrowLeftToLine,
  highest: Mountain,
  farthest: Route,
};

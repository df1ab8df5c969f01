import type { SystemStandIn } from '@milestones/test/stand-ins/system';

/** No app is told that a permission changed: the user leaves for Settings, and the app finds out on their return. */
export function changeInSettings(system: SystemStandIn, change: () => void): void {
  if (!system.isForeground()) return change();
  system.setForeground(false);
  change();
  system.setForeground(true);
}

import type { SettingsValues } from '@milestones/core/settings/settings';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { SETTINGS_KEY, useSettings } from '../state/settings';

/**
 * One setting for one control, which shows a new value at once and goes back if it isn't saved.
 * `save` takes the place of a plain update.
 */
export function useSetting<Name extends keyof SettingsValues>(
  name: Name,
  save?: (change: Partial<SettingsValues>) => Promise<unknown>,
): [SettingsValues[Name], (value: SettingsValues[Name]) => void] {
  const { settings } = useApp();
  const cache = useQueryClient();
  const stored = useSettings()[name];
  const [wanted, setWanted] = useState(stored);
  const { run, busy } = useAction(async (value: SettingsValues[Name]) => {
    setWanted(value);
    const change = { [name]: value };
    await (save ? save(change) : settings.update(change));
    await cache.refetchQueries({ queryKey: SETTINGS_KEY });
  });
  return [busy ? wanted : stored, run];
}

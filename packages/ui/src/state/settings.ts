import type { SettingsValues } from '@milestones/core/settings/settings';
import { createProvided } from './provided';

export const SETTINGS_KEY = ['settings'];

/** The root reads the settings before it shows a screen, so they are always at hand. */
export const [SettingsContext, useSettings] = createProvided<SettingsValues>('A setting');

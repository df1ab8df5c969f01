import type { App } from '@milestones/core/app';
import { createProvided } from './provided';

export const [AppContext, useApp] = createProvided<App>('The app');

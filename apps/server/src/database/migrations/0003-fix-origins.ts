import { markTable } from './0002-facts';

export const fixOrigins = markTable('fix_origins', { origin: 'jsonb' });

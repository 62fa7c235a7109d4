import { pages } from './pages';
import { push } from './push';

export const en = { pages, push } as const;

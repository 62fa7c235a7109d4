import type { Catalogue } from '../catalogue';
import { pages } from './pages';
import { push } from './push';

export const fr: Catalogue = { pages, push };

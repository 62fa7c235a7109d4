import type { Catalogue } from '../catalogue';
import { pages } from './pages';
import { push } from './push';

export const sw: Catalogue = { pages, push };

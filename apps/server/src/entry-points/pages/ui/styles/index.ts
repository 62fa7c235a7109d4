import { CONTROLS } from './controls';
import { FRAME } from './frame';
import { LEDGER } from './ledger';
import { PRINT } from './print';
import { TOKENS } from './tokens';

/** Sent inside each page: on 2G a second request costs more than these bytes do. */
export const STYLES = [TOKENS, FRAME, LEDGER, CONTROLS, PRINT].join('').replace(/\n */g, '');

import type { Licence } from '../types/licence';
import licences from './generated/licences.json';

/** The fonts, then the libraries by name. */
export const LICENCES: Licence[] = licences;

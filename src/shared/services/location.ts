import type {Position} from '../../../domain/distance';
import type {Permission} from './permission';

export interface Locator extends Permission {
  /** Never prompts. Rejects without permission, or when no fix comes within a few seconds. */
  currentPosition(): Promise<Position>;
}

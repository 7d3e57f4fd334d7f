import type { Channel, ContactResult, CustomerType } from '../../domain/vocabulary';
import type { TileCode } from './sampleTiles';

export type StaffKey = 'meera' | 'priya' | 'rahul';

/** A room whose name ends in "wall" or "walls" is a wall area. */
export type Room = [label: string, sqft: number, tile: TileCode];

export type QuotationStep = 'draft' | 'quote' | 'revise' | 'accept' | 'reject';

/** One customer's story. Days count from today, so -3 is three days ago. */
export interface Inquiry {
  name: string;
  with: StaffKey;
  cameIn: number;
  locality: string;
  type?: CustomerType;
  source?: string;
  notes?: string;
  project?: [name: string, ...Room[]];
  history?: ([day: number, ContactResult, note?: string] | [day: number, QuotationStep])[];
  /** The follow-up that is still pending. */
  next?: [day: number, clock: string, Channel, purpose: string];
}

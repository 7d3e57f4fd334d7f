import type { Channel, ContactResult, CustomerType } from '../../domain/vocabulary';
import type { TileCode } from './sampleTiles';

export type StaffKey = 'meera' | 'priya' | 'rahul';

/** A room whose name ends in "wall" or "walls" is a wall area. */
export type Room = [label: string, sqft: number, tile: TileCode];

/** 'alternative' is a second, cheaper quotation beside the first. */
export type QuotationAction = 'draft' | 'quote' | 'alternative' | 'revise' | 'accept' | 'reject';

/** One customer's story. Days count from today, so -3 is three days ago. */
export interface Inquiry {
  name: string;
  with: StaffKey;
  cameIn: number;
  locality: string;
  type?: CustomerType;
  source?: string;
  notes?: string;
  otherPhoneName?: string;
  project?: [name: string, ...Room[]];
  history?: ([day: number, ContactResult, note?: string] | [day: number, QuotationAction])[];
  /** The follow-up that is still pending. */
  next?: [day: number, clock: string, Channel, purpose: string];
  /** How often it has been put off, a day each time. */
  putOff?: number;
}

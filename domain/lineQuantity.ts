// How a line's boxes and the measured area that it prints stay true to each other while it is edited.
import { boxArea, boxesToCover, countTiles, DEFAULT_WASTAGE_PERCENT, samePacking, type Packing, type TileCount } from './tiles';

export interface MeasuredRoom {
  areaLabel: string | null;
  areaSqm: string;
  wastagePercent: string | null;
}

export const countFor = (packing: Packing, { areaSqm, wastagePercent }: MeasuredRoom): TileCount =>
  countTiles({ ...packing, area: areaSqm, unit: 'sqm', wastagePercent: wastagePercent ?? DEFAULT_WASTAGE_PERCENT });

/** A new name or a spare box leaves the measurement true. Both together, or too few boxes for it, make it another room. */
export function isStillMeasured(packing: Packing, room: MeasuredRoom, typed: { areaLabel?: string | null; boxes: number }): boolean {
  if (typed.boxes === countFor(packing, room).boxes) return true;
  const isSameRoom = !room.areaLabel || room.areaLabel === typed.areaLabel;
  return isSameRoom && typed.boxes >= boxesToCover(packing, room.areaSqm);
}

/** The boxes of another tile for the same room. Without a measurement, they cover what the earlier boxes did. */
export function boxesOfOtherTile(earlier: Packing & { boxes: number }, room: MeasuredRoom | null, tile: Packing): number {
  if (samePacking(earlier, tile)) return earlier.boxes;
  return room ? countFor(tile, room).boxes : boxesToCover(tile, boxArea(earlier, 'sqm').times(earlier.boxes).toFixed());
}

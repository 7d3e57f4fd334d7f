import type { RateBasis } from '../../domain/vocabulary';
import { brick, floral, marble, stone, terrazzo, wood } from './tilePictures';

type SampleTile = [name: string, finish: string, widthMm: number, heightMm: number, tilesPerBox: number, rate: string, RateBasis, string];

/** By product code. */
export const SAMPLE_TILES = {
  'GV-1201': ['Statuario White', 'Glossy', 600, 1200, 2, '78', 'sqft', marble('#F6F5F2', '#7D8189', 11)],
  'GV-1207': ['Nero Marquina', 'High gloss', 600, 1200, 2, '112', 'sqft', marble('#1D1E22', '#E9E4D8', 23)],
  'GV-1604': ['Botticino Beige', 'Glossy', 800, 1600, 2, '124', 'sqft', marble('#EADCC3', '#A9855A', 35)],
  'GV-6012': ['Onyx Jade', 'Glossy', 600, 600, 4, '1000', 'box', marble('#CFE2D4', '#3F7A62', 47)],
  'MT-6003': ['Kota Grey', 'Matt', 600, 600, 4, '54', 'sqft', stone('#A3AAA5', '#56615C', 5)],
  'MT-3008': ['Jaisalmer Sand', 'Anti-skid', 300, 300, 10, '460', 'box', stone('#E0BD7E', '#A4772F', 9)],
  'PK-4002': ['Sadarahalli Granite', 'Rustic', 400, 400, 5, '520', 'box', stone('#D2D0CC', '#26262A', 15)],
  'WD-2005': ['Burma Teak Plank', 'Matt', 200, 1200, 6, '92', 'sqft', wood('#B57C45', '#5B3418', 2)],
  'TZ-6001': ['Terrazzo Confetti', 'Satin', 600, 600, 4, '860', 'sqm', terrazzo('#F1EBE0', ['#C4663F', '#38524F', '#D9B25F', '#B8B2A7'])],
  'DC-3011': ['Jaipur Blue Pottery', 'Satin', 300, 300, 10, '890', 'box', floral('#F7F4EC', '#1E4E9C', '#4FA7B8')],
  'DC-2014': ['Athangudi Rose', 'Matt', 200, 200, 25, '1240', 'box', floral('#F0DDB0', '#96301F', '#2F5E43')],
  'WL-1003': ['Emerald Subway', 'Glossy', 100, 300, 30, '720', 'box', brick('#17614C', '#EFEBE2')],
} satisfies Record<string, SampleTile>;

export type TileCode = keyof typeof SAMPLE_TILES;

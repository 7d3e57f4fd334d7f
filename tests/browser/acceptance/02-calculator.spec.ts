import { choose, expectResult, field, fill, openFromMore } from '../catalogue/catalogueSteps';
import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';

test('Acceptance check 2: 20 sq m of 600×600, 4 per box, 10% wastage is 62 tiles, 16 boxes, 215.28 sq ft', async ({ page, shop }) => {
  await signIn(page, shop.priya);
  await openFromMore(page, 'Calculator');
  await choose(page, 'sq m');
  await fill(page, { 'Area (sq m)': '20', 'Tile width (mm)': '600', 'Tile height (mm)': '600', 'Tiles per box': '4' });
  await expect(field(page, 'Wastage (%)')).toHaveValue('10');
  await expectResult(page, { Tiles: 62, Boxes: 16, 'Sq ft': '215.28', 'Sq m': '20.00' });
});

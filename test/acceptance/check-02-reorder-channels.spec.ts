import { expect, launchApp, test } from '@/test/support/app';
import { expectMasterColor } from '@/test/support/master-preview';
import { BLUE, RED } from '@/test/support/pixels';
import { createColorAsset, createShow } from '@/test/support/show';
import { getPoint, liftAndDrop } from '@/test/support/touch';

test('dragging the front preview behind the other swaps the output, until Undo', async ({
  page,
}) => {
  await launchApp(
    page,
    createShow(createColorAsset('Red', RED), createColorAsset('Blue', BLUE)),
  );
  await expectMasterColor(page, BLUE);

  await liftAndDrop(
    page.getByTestId('channel-tile-2'),
    await getPoint(page.getByTestId('channel-tile-1')),
  );

  await expectMasterColor(page, RED);
  await expect(page.getByTestId(/^channel-tile/)).toHaveCount(2);
  await expect(page.getByTestId('channel-tile-1')).toHaveText(/Blue/);

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expectMasterColor(page, BLUE);
});

import { expect, launchApp, test } from '@/test/support/app';
import { createColorAsset, createShow } from '@/test/support/show';
import { getPoint } from '@/test/support/touch';

test('a second finger switches blackout while the first drags a slider', async ({
  page,
}) => {
  await launchApp(page, createShow(createColorAsset('Red', [255, 0, 0])));
  const blackout = page.getByRole('switch', { name: 'Blackout', exact: true });
  const slider = page.getByRole('slider', { name: 'Hue' });
  const firstFinger = { ...(await getPoint(slider)), id: 0 };
  const movedFinger = { ...(await getPoint(slider, 0.8)), id: 0 };
  const secondFinger = { ...(await getPoint(blackout)), id: 1 };
  const session = await page.context().newCDPSession(page);

  for (const event of [
    { type: 'touchStart' as const, touchPoints: [firstFinger] },
    { type: 'touchMove' as const, touchPoints: [movedFinger] },
    { type: 'touchStart' as const, touchPoints: [movedFinger, secondFinger] },
    { type: 'touchEnd' as const, touchPoints: [secondFinger] },
  ]) {
    await session.send('Input.dispatchTouchEvent', event);
  }

  await expect(blackout).toBeChecked();
});

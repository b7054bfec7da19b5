import { FAKE_PEER } from '@/dev/fakes/network/fake-peer-profile';
import {
  advanceTime,
  expect,
  launchApp,
  resumeClock,
  test,
} from '@/test/support/app';
import { expectMasterColor } from '@/test/support/master-preview';
import { createNetworkShow, submitAccessCode } from '@/test/support/network';
import { openPlayableForm } from '@/test/support/playables';

test('a network input shows "reconnecting" while its device is off, and resumes when it returns', async ({
  page,
}) => {
  const badge = page.getByTestId('channel-tile-1').getByText('Reconnecting');
  await launchApp(page);
  await openPlayableForm(page, 'Network Input');
  await page.getByRole('radio', { name: FAKE_PEER.name }).tap();
  await submitAccessCode(page, FAKE_PEER.accessCode);
  await expectMasterColor(page, FAKE_PEER.centerColor);

  await page.evaluate(() => window.preview.network.peer.turnOff());
  await advanceTime(page, 2500, 500);
  await expect(badge).toBeVisible();
  await resumeClock(page);
  await expectMasterColor(page, [0, 0, 0]);

  await page.evaluate(() => window.preview.network.peer.turnOn());
  await expectMasterColor(page, FAKE_PEER.centerColor);
  await expect(badge).toBeHidden();
});

test('a network input finds its device again at a new address', async ({
  page,
}) => {
  await launchApp(page, createNetworkShow(FAKE_PEER.accessCode));
  await expectMasterColor(page, FAKE_PEER.centerColor);
  await page.evaluate(() => window.preview.network.peer.turnOff());
  await expectMasterColor(page, [0, 0, 0]);

  await page.evaluate(() =>
    window.preview.network.peer.turnOn({ host: '192.0.2.77' }),
  );

  await expectMasterColor(page, FAKE_PEER.centerColor);
});

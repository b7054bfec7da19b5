/** The other copy of the app on the preview's network. */
export const FAKE_PEER = {
  peerId: 'stage-left',
  name: 'Stage left iPad',
  host: '192.0.2.21',
  accessCode: '12345678',
  centerColor: [255, 128, 32] as [number, number, number],
};

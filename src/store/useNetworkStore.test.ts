import { createRecordReader } from '@/src/libs/storage/record-reader';
import {
  MAX_REMEMBERED_CODE_COUNT,
  networkPersistence,
  rememberAccessCode,
  selectIsStreaming,
  selectRememberedCode,
  setAccessCode,
  setPeers,
  useNetworkStore,
} from './useNetworkStore';

const SENDER = { peerId: 'a', name: 'Stage', host: '192.0.2.1', port: 7460 };
const { getState, setState, getInitialState } = useNetworkStore;

beforeEach(() => setState(getInitialState()));

it('starts with every output off', () => {
  expect(selectIsStreaming(getState())).toBe(false);
});

it('keeps its identity and codes across a relaunch', () => {
  setAccessCode('11112222');
  rememberAccessCode(SENDER, '33334444');
  const expectedState = getState();
  const fields = networkPersistence.serializeFields();

  setState({ ...getInitialState(), peerId: 'next-launch' });
  networkPersistence.restoreFields(createRecordReader(fields));

  expect(getState()).toEqual(expectedState);
});

it('finds a code by peerId at another address', () => {
  rememberAccessCode(SENDER, '33334444');

  expect(
    selectRememberedCode(getState(), { ...SENDER, host: '192.0.2.99' }),
  ).toBe('33334444');
});

it('has no code for another peerId at a known address', () => {
  rememberAccessCode(SENDER, '33334444');

  expect(
    selectRememberedCode(getState(), { ...SENDER, peerId: 'b' }),
  ).toBeUndefined();
});

it('forgets the oldest codes past the limit', () => {
  for (let index = 0; index < 100; index++) {
    rememberAccessCode({ ...SENDER, peerId: `peer-${index}` }, '33334444');
  }

  expect(getState().rememberedCodes).toHaveLength(MAX_REMEMBERED_CODE_COUNT);
  expect(getState().rememberedCodes[0].senderKey).toBe('peer-99');
});

it('does not list this device as a peer', () => {
  setPeers([SENDER, { ...SENDER, peerId: getState().peerId }]);

  expect(getState().peers).toEqual([SENDER]);
});

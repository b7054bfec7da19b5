import {
  endChannelDrag,
  moveChannelDrag,
  setLauncherTabFrame,
  startChannelDrag,
  useChannelDragStore,
} from './useChannelDragStore';

const LAUNCHER_TAB_POINT = { x: 300, y: 810 };

beforeEach(() => {
  useChannelDragStore.setState(useChannelDragStore.getInitialState());
  startChannelDrag('channel');
  setLauncherTabFrame({ x: 260, y: 790, width: 130, height: 54 });
});

it('reports a drop on the Launcher tab', () => {
  moveChannelDrag(LAUNCHER_TAB_POINT);

  endChannelDrag();

  expect(useChannelDragStore.getState().lastLauncherDrop).toEqual({
    channelId: 'channel',
  });
});

it('reports no drop when the finger has left the Launcher tab', () => {
  moveChannelDrag(LAUNCHER_TAB_POINT);
  moveChannelDrag({ x: 200, y: 810 });

  endChannelDrag();

  expect(useChannelDragStore.getState().lastLauncherDrop).toBeNull();
});

it('ignores a move that arrives after the drop', () => {
  endChannelDrag();

  moveChannelDrag(LAUNCHER_TAB_POINT);

  expect(useChannelDragStore.getState().isOverLauncher).toBe(false);
});

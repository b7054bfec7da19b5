import { createRecordReader } from '@/src/libs/storage/record-reader';
import '@/src/locales/i18n';
import { createDisplay } from '@/test/fakes/display';
import {
  nudgeCorner,
  resetCorners,
  setCornerPosition,
  setFlip,
  setMappingLocked,
} from './mapping.actions';
import { useNoticeStore } from './useNoticeStore';
import {
  chooseDisplay,
  outputPersistence,
  publishExternalView,
  selectActiveMapping,
  setDisplays,
  useOutputStore,
} from './useOutputStore';

const PROJECTOR = createDisplay();
const TELEVISION = createDisplay({
  systemId: '2',
  productId: 'TV-1',
  name: 'TV',
});
const MOVED_POSITION = { x: 0.2, y: 0.1 };

function getDisplay() {
  return useOutputStore.getState().activeDisplay!;
}

function getMapping() {
  return selectActiveMapping(useOutputStore.getState())!;
}

function moveTopLeft(position = MOVED_POSITION): boolean {
  return setCornerPosition(getDisplay().outputId, 0, position);
}

function relaunch(fields = outputPersistence.serializeFields()): void {
  useOutputStore.setState(useOutputStore.getInitialState());
  outputPersistence.restoreFields(
    createRecordReader(JSON.parse(JSON.stringify(fields))),
  );
  setDisplays([PROJECTOR]);
}

beforeEach(() => {
  useOutputStore.setState(useOutputStore.getInitialState());
  setDisplays([PROJECTOR]);
});

describe('editing a mapping', () => {
  it('keeps the last convex quad when a drag would fold it', () => {
    moveTopLeft();

    const isAccepted = moveTopLeft({ x: 0.9, y: 0.9 });

    expect(isAccepted).toBe(false);
    expect(getMapping().corners[0]).toEqual(MOVED_POSITION);
  });

  it('nudges a corner by one pixel of the display', () => {
    nudgeCorner(getDisplay(), 0, { x: 1, y: 1 });

    expect(getMapping().corners[0]).toEqual({ x: 1 / 1920, y: 1 / 1080 });
  });

  it('ignores drags, nudges, flips and resets while locked', () => {
    moveTopLeft();
    setMappingLocked(getDisplay().outputId, true);
    const lockedMapping = getMapping();

    moveTopLeft({ x: 0.3, y: 0.3 });
    nudgeCorner(getDisplay(), 0, { x: 1, y: 0 });
    setFlip(getDisplay().outputId, 'isFlippedVertically', true);
    resetCorners(getDisplay());

    expect(getMapping()).toEqual(lockedMapping);
  });

  it('resets the corners and keeps the flip', () => {
    moveTopLeft();
    setFlip(getDisplay().outputId, 'isFlippedHorizontally', true);

    resetCorners(getDisplay());

    expect(getMapping().corners[0]).toEqual({ x: 0, y: 0 });
    expect(getMapping().isFlippedHorizontally).toBe(true);
  });

  it('undoes a reset from its notice', () => {
    moveTopLeft();
    resetCorners(getDisplay());

    useNoticeStore.getState().notice?.action?.onPress();

    expect(getMapping().corners[0]).toEqual(MOVED_POSITION);
  });
});

describe('saved mappings', () => {
  it('restores the corners, flip and lock after a relaunch', () => {
    moveTopLeft();
    setFlip(getDisplay().outputId, 'isFlippedVertically', true);
    setMappingLocked(getDisplay().outputId, true);
    const expectedMapping = getMapping();

    relaunch();

    expect(getMapping()).toEqual(expectedMapping);
  });

  it('replaces a stored concave quad with the letterbox', () => {
    const { corners, ...fields } = getMapping();
    const concaveCorners = [{ x: 0.9, y: 0.9 }, ...corners.slice(1)];

    relaunch({ mappings: [{ ...fields, corners: concaveCorners }] });

    expect(getMapping().corners).toEqual(corners);
  });

  it('keeps one mapping for each output', () => {
    moveTopLeft();

    setDisplays([TELEVISION]);

    expect(getMapping().corners[0]).toEqual({ x: 0, y: 0 });
  });
});

describe('the active display', () => {
  it('stays when another display is plugged in', () => {
    setDisplays([TELEVISION, PROJECTOR]);

    expect(getDisplay().name).toBe('Projector');
  });

  it('returns to the chosen display when it is plugged in again', () => {
    setDisplays([PROJECTOR, TELEVISION]);
    chooseDisplay(useOutputStore.getState().displays[1]);
    setDisplays([PROJECTOR]);

    setDisplays([PROJECTOR, { ...TELEVISION, systemId: '3' }]);

    expect(getDisplay().systemId).toBe('3');
  });

  it('keeps the new view when the old root unmounts after it', () => {
    const size = PROJECTOR.nativeSize;
    const withdrawOldView = publishExternalView({ nativeId: 1, size });
    publishExternalView({ nativeId: 2, size });

    withdrawOldView();

    expect(useOutputStore.getState().externalView?.nativeId).toBe(2);
  });
});

import type { Size } from '@/src/types/common.type';
import { describeDisplay } from './display-modes';

const HD = { width: 1280, height: 720 };
const FULL_HD = { width: 1920, height: 1080 };
const UHD = { width: 3840, height: 2160 };

function describeModes(modes: Size[]) {
  return describeDisplay({ systemId: '2', connection: 'wired', modes });
}

it('takes the largest mode as the native size', () => {
  expect(describeModes([HD, FULL_HD, HD]).nativeSize).toEqual(FULL_HD);
});

it('prefers UHD to the wider cinema mode', () => {
  expect(
    describeModes([{ width: 4096, height: 2160 }, UHD]).nativeSize,
  ).toEqual(UHD);
});

it('reports 4K support for a UHD mode', () => {
  expect(describeModes([FULL_HD, UHD]).supports4k).toBe(true);
});

it('reports no 4K support for an ultrawide display of lower height', () => {
  expect(describeModes([{ width: 5120, height: 1440 }]).supports4k).toBe(false);
});

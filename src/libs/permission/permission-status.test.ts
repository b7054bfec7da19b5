import { resolvePermissionStatus } from './permission-status';

it('reports a permission that was never requested as undetermined', () => {
  expect(resolvePermissionStatus(['denied'], undefined, false)).toBe(
    'undetermined',
  );
});

it('reports a refused Android request as denied', () => {
  expect(resolvePermissionStatus(['denied'], undefined, true)).toBe('denied');
});

it('reports selected photos on Android 14 as limited', () => {
  expect(resolvePermissionStatus(['denied', 'denied'], 'granted', true)).toBe(
    'limited',
  );
});

it('reports full photo access on Android 14 as granted', () => {
  expect(resolvePermissionStatus(['granted', 'granted'], 'granted', true)).toBe(
    'granted',
  );
});

/** The browser preview uses Tailwind's CSS, which has many classes that NativeWind drops on a phone. */
import { listClassNames, listUnsupportedClassNames } from './class-names';
import { listSourcePaths, parseSource, readProgram } from './source-files';

it('compiles every class of the app for a phone', async () => {
  const classNames = listSourcePaths().map(readProgram).flatMap(listClassNames);

  expect(await listUnsupportedClassNames(classNames)).toEqual([]);
});

it('collects the classes of both branches of a condition', () => {
  const source =
    "<View className={`flex-1 ${side === 'top' ? 'top-0' : 'bottom-0'}`} />";

  const classNames = listClassNames(parseSource('sample.tsx', source));

  expect(classNames).toEqual(['flex-1', 'top-0', 'bottom-0']);
});

it.each(['grid', 'cursor-pointer', 'bg-misspelled', 'shadow-lg', 'scale-95'])(
  'reports %s',
  async className => {
    const classNames = ['flex-1', className];

    expect(await listUnsupportedClassNames(classNames)).toEqual([className]);
  },
);

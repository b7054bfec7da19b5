import type { FakeFiles } from '@/dev/fakes/core/fake-files';
import type { DocumentPicker } from '@/src/types/library.type';

/** The browser's file chooser. */
export function createFakeDocumentPicker(files: FakeFiles): DocumentPicker {
  return {
    pickDocuments: selection =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.multiple = selection === 'multiple';
        input.oncancel = () => resolve([]);
        input.onchange = () =>
          resolve(
            Array.from(input.files ?? [], file => ({
              uri: URL.createObjectURL(file),
              name: file.name,
            })),
          );
        input.click();
      }),
    async copyDocument({ uri }, path) {
      const content = await (await fetch(uri)).blob();
      URL.revokeObjectURL(uri);
      await files.writeFile(files.getUri(path), content);
    },
  };
}

import { useEffect, useMemo, useState } from 'react';
import {
  createPhotoPager,
  INITIAL_PHOTO_LIST,
} from '@/src/libs/library/photo-pager';
import { useServices } from './useServices';

/** Pages through the photo library and follows its changes. Requires the photos permission. */
export function usePhotoList() {
  const { photoLibrary } = useServices();
  const [list, setList] = useState(INITIAL_PHOTO_LIST);
  const pager = useMemo(
    () => createPhotoPager(photoLibrary, setList),
    [photoLibrary],
  );
  useEffect(() => {
    pager.refreshItems();
    return photoLibrary.onLibraryChange(pager.refreshItems);
  }, [pager, photoLibrary]);
  return { ...list, ...pager };
}

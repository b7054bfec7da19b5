import { useEffect, useState } from 'react';
import type { FakeFiles } from '@/dev/fakes/core/fake-files';
import type { ClipPlayerProps } from '@/src/types/library.type';

export function createFakeClipPlayer(files: FakeFiles) {
  return function FakeClipPlayer({
    uri,
    hasControls = false,
    onError,
  }: ClipPlayerProps) {
    const [objectUrl, setObjectUrl] = useState<string>();
    useEffect(() => {
      // An absent file becomes an empty one, which the element reports as an error.
      const urlPromise = files
        .readFile(uri)
        .then(content => URL.createObjectURL(content ?? new Blob()));
      urlPromise.then(setObjectUrl);
      return () => {
        urlPromise.then(URL.revokeObjectURL);
      };
    }, [uri]);
    return (
      <video
        src={objectUrl}
        autoPlay
        muted
        controls={hasControls}
        loop={!hasControls}
        onError={onError}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    );
  };
}

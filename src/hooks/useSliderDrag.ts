import throttle from 'lodash.throttle';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

const WRITE_INTERVAL_MS = 16;

/** Turns the events of a native slider into throttled calls of `onChange`. */
export function useSliderDrag(
  value: number,
  onChange: (value: number) => void,
) {
  const onChangeRef = useRef(onChange);
  useLayoutEffect(() => {
    onChangeRef.current = onChange;
  });
  const [writeValue] = useState(() =>
    throttle(
      (nextValue: number) => onChangeRef.current(nextValue),
      WRITE_INTERVAL_MS,
    ),
  );
  useEffect(() => () => writeValue.flush(), [writeValue]);

  const [valueAtStart, setValueAtStart] = useState<number | null>(null);
  const [cancelCount, setCancelCount] = useState(0);

  return {
    /** Constant during a drag, because iOS moves the thumb to a new `value` prop under the finger. */
    thumbValue: valueAtStart ?? value,
    /** The slider's `key`. Remounting it ends the native touch and restores the thumb. */
    cancelCount,
    startDrag: () => setValueAtStart(value),
    updateDrag: writeValue,
    endDrag: () => {
      writeValue.flush();
      setValueAtStart(null);
    },
    cancelDrag: () => {
      writeValue.cancel();
      if (valueAtStart !== null) {
        onChange(valueAtStart);
      }
      setValueAtStart(null);
      setCancelCount(count => count + 1);
    },
  };
}

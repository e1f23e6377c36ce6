import { useEffect, useState } from 'react';

/** Runs a task once the next frame has been drawn. Returns the way to call it off. */
export function afterPaint(task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** The value as it was in the last painted frame, for work that must not hold up the next one. */
export function usePainted<T>(value: T): T | undefined {
  const [painted, setPainted] = useState<T>();
  useEffect(() => afterPaint(() => setPainted(value)), [value]);
  return painted;
}

export const DEADLINE_MS = 10_000;

export function withDeadline<T>(work: Promise<T>, whenLate: T): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(whenLate), DEADLINE_MS);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

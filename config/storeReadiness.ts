import type { Owner } from '../src/services/owner';
import { TEST_PUBLISHER } from './testAds';

interface Details {
  [name: string]: string | null | Details;
}

export function assertReadyForStores(owner: Owner): void {
  const gaps = findGaps(owner, '');
  if (gaps.length > 0) {
    throw new Error(['A store build needs these in owner.json:', ...gaps].join('\n  - '));
  }
}

function findGaps(details: Details, prefix: string): string[] {
  return Object.entries(details).flatMap(([name, value]) => {
    const path = prefix + name;
    if (value === null) return [path];
    if (typeof value !== 'string') return findGaps(value, `${path}.`);
    return value.startsWith(TEST_PUBLISHER) ? [`${path} (yours, not Google's test id)`] : [];
  });
}

import type { Licence } from '../../src/domain/legal';
import { type PackageLicence, readLicence } from './packageLicence';
import { shippedPackages } from './shippedPackages';

/** Each wording appears once, however many packages share it. */
export function shippedLicences(): Licence[] {
  const packages = shippedPackages().sort().map(readLicence);
  const licences: Licence[] = [];

  for (const shipped of packages) {
    const { licenceName: name, text } = shipped;
    if (text === null) continue;
    const matches = (licence: Licence): boolean => licence.name === name && licence.text === text;
    credit(findOrAdd(licences, matches, { name, holders: [], text }), shipped);
  }
  licences.sort((a, b) => b.holders.length - a.holders.length);

  for (const shipped of packages.filter(({ text }) => text === null)) {
    const commonest = licences.find(({ name }) => name === shipped.licenceName);
    if (!commonest)
      throw new Error(`No text of ${shipped.licenceName} for ${shipped.packageName}.`);
    credit(commonest, shipped);
  }
  return licences;
}

function credit({ holders }: Licence, { packageName, notice }: PackageLicence): void {
  const { packages } = findOrAdd(holders, (holder) => holder.notice === notice, {
    packages: [],
    notice,
  });
  if (!packages.includes(packageName)) packages.push(packageName);
}

function findOrAdd<T>(list: T[], matches: (item: T) => boolean, fresh: NoInfer<T>): T {
  const found = list.find(matches);
  if (found === undefined) list.push(fresh);
  return found ?? fresh;
}

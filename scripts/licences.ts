import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { shippedLicences } from './licences/shippedLicences';

const FILE = 'content/licences.json';

async function writeLicences(): Promise<void> {
  const licences = shippedLicences();
  const style = await resolveConfig(FILE);
  writeFileSync(FILE, await format(JSON.stringify(licences), { ...style, filepath: FILE }));
  console.log(`Wrote ${licences.length} licence texts to ${FILE}.`);
}

void writeLicences();

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

export interface PackageLicence {
  packageName: string;
  licenceName: string;
  notice: string;
  /** `null` for a package that names its licence but ships no copy of it. */
  text: string | null;
}

const ManifestSchema = v.object({ name: v.string(), license: v.string() });

const LICENCE_FILE = /^(licen[cs]e|notice)(\.(md|txt))?$/i;
const COPYRIGHT_LINE = /^Copyright (\([cC]\)|©|\d{4})/;
const TITLE_LINE = /^(# )?(The )?(MIT|ISC) Licen[cs]e( \((MIT|ISC)\))?$/;

export function readLicence(folder: string): PackageLicence {
  const read = (file: string): string => readFileSync(path.join(folder, file), 'utf8');
  const manifest = v.parse(ManifestSchema, JSON.parse(read('package.json')), {
    message: `${folder} does not name its licence.`,
  });
  const lines = readdirSync(folder)
    .filter((file) => LICENCE_FILE.test(file))
    .sort()
    .flatMap((file) => [...read(file).split('\n'), ''])
    .map((line) => line.trim());
  const terms = lines.filter((line) => !COPYRIGHT_LINE.test(line) && !TITLE_LINE.test(line));

  return {
    packageName: manifest.name,
    licenceName: manifest.license,
    notice: lines.filter((line) => COPYRIGHT_LINE.test(line)).join('\n'),
    text: unwrap(terms) || null,
  };
}

/** One line a paragraph, so that a phone wraps it and equal terms compare equal. */
function unwrap(lines: string[]): string {
  const paragraphs = lines
    .join('\n')
    .trim()
    .split(/\n{2,}/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

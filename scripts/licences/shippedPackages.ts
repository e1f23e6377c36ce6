import { linkedFolders } from '../autolinking';
import { bundledSources } from '../phoneBundles';

const INNERMOST_PACKAGE = /(node_modules\/.*)?node_modules\/(@[^/]+\/)?[^/]+/;

/** The folder of every npm package that has JavaScript or native code in the app. */
export function shippedPackages(): string[] {
  const paths = (['ios', 'android'] as const).flatMap((platform) => [
    ...bundledSources(platform),
    ...linkedFolders(platform),
  ]);
  return [...new Set(paths.flatMap((path) => INNERMOST_PACKAGE.exec(path)?.[0] ?? []))];
}

import shipped from '../../../content/licences.json';
import type { LegalSection, Licence } from '../../domain/legal';

/** Gradle and CocoaPods fetch these, or a package embeds them, so the generated list lacks them. */
const NATIVE_LIBRARIES = [
  'AndroidX, Material Components, Kotlin, OkHttp, Okio, Firebase Messaging, ShortcutBadger, Folly, fbjni, SoLoader: Apache-2.0',
  'Hermes, Yoga, Fresco, fmt: MIT',
  'glog, double-conversion: BSD-3-Clause',
  'Boost: BSL-1.0',
  'SQLite: public domain',
].join('\n\n');

function toSection({ name, holders, text }: Licence, andOthers: string): LegalSection {
  const [first, ...others] = holders.flatMap(({ packages }) => packages);
  const credits = holders.map(({ packages, notice }) => `${packages.join(', ')}\n${notice}`.trim());
  return {
    heading: `${first}${others.length > 0 ? andOthers : ''} (${name})`,
    body: [...credits, text].join('\n\n'),
  };
}

export const licences = {
  ja: (): LegalSection[] => [
    ...shipped.map((licence) => toSection(licence, ' ほか')),
    { heading: '主なネイティブライブラリ', body: NATIVE_LIBRARIES },
  ],
  en: (): LegalSection[] => [
    ...shipped.map((licence) => toSection(licence, ' and others')),
    { heading: 'Main native libraries', body: NATIVE_LIBRARIES },
  ],
};

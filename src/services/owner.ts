import * as v from 'valibot';

type Detail = v.GenericSchema<string | null>;

function detail(rule: v.GenericValidation<string>): Detail {
  return v.nullable(v.pipe(v.string(), v.trim(), rule));
}

const AdMobEntries = {
  adMobAppId: detail(v.regex(/^ca-app-pub-\d{16}~\d{10}$/, 'Expected ca-app-pub-…~…')),
  bannerUnitId: detail(v.regex(/^ca-app-pub-\d{16}\/\d{10}$/, 'Expected ca-app-pub-…/…')),
};

/** What only the app's owner knows. `null` is a detail that has not been set. */
export const OwnerSchema = v.strictObject({
  easProjectId: detail(v.uuid()),
  ios: v.strictObject({
    bundleId: detail(v.regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'Expected an iOS bundle identifier')),
    ...AdMobEntries,
  }),
  android: v.strictObject({
    bundleId: detail(v.regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'Expected an Android package name')),
    ...AdMobEntries,
  }),
  contactEmail: detail(v.email()),
  privacyPolicyUrl: detail(v.regex(/^https:\/\/\S+\.\S+$/, 'Expected an https:// address')),
  seller: v.strictObject({
    name: detail(v.nonEmpty()),
    representative: detail(v.nonEmpty()),
    address: detail(v.nonEmpty()),
    phone: detail(v.nonEmpty()),
  }),
});
export type Owner = v.InferOutput<typeof OwnerSchema>;

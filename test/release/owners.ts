import type { Owner } from '../../src/services/owner';

export const UNSET_OWNER: Owner = {
  easProjectId: null,
  ios: { bundleId: null, adMobAppId: null, bannerUnitId: null },
  android: { bundleId: null, adMobAppId: null, bannerUnitId: null },
  contactEmail: null,
  privacyPolicyUrl: null,
  seller: { name: null, representative: null, address: null, phone: null },
};

export const EXAMPLE_OWNER = {
  easProjectId: '00000000-0000-4000-8000-000000000000',
  ios: {
    bundleId: 'org.example.quiz-ios',
    adMobAppId: 'ca-app-pub-0000000000000000~0000000001',
    bannerUnitId: 'ca-app-pub-0000000000000000/0000000002',
  },
  android: {
    bundleId: 'org.example.quiz_android',
    adMobAppId: 'ca-app-pub-0000000000000000~0000000003',
    bannerUnitId: 'ca-app-pub-0000000000000000/0000000004',
  },
  contactEmail: 'contact@example.org',
  privacyPolicyUrl: 'https://example.org/privacy',
  seller: {
    name: 'Example Seller',
    representative: 'Example Person',
    address: 'Example Address',
    phone: '00-0000-0000',
  },
} satisfies Owner;

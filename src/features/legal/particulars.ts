import type { Owner } from '../../services/owner';
import type { Language } from '../../strings/strings';

export type Particulars = Record<keyof Owner['seller'] | 'email' | 'policyUrl', string>;

const NOT_SET: Record<Language, string> = { ja: '（未設定）', en: '(not yet set)' };

/** The owner's details as the documents print them. */
export function particulars(owner: Owner, language: Language): Particulars {
  const notSet = NOT_SET[language];
  return {
    name: owner.seller.name ?? notSet,
    representative: owner.seller.representative ?? notSet,
    address: owner.seller.address ?? notSet,
    phone: owner.seller.phone ?? notSet,
    email: owner.contactEmail ?? notSet,
    policyUrl: owner.privacyPolicyUrl ?? notSet,
  };
}

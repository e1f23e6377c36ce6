export type LegalDocumentId = 'privacy' | 'transmission' | 'commerce' | 'licences';

export interface LegalSection {
  heading: string;
  body: string;
}

export interface LegalDocument {
  sections: LegalSection[];
}

/** One wording of a licence, with the packages that ship under it, by copyright notice. */
export interface Licence {
  name: string;
  holders: { packages: string[]; notice: string }[];
  text: string;
}

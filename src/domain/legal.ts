export type LegalDocumentId = 'privacy' | 'transmission' | 'commerce' | 'licences';

export interface LegalSection {
  heading: string;
  body: string;
}

export interface LegalDocument {
  sections: LegalSection[];
}

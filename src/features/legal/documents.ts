import type { LegalDocument, LegalDocumentId, LegalSection } from '../../domain/legal';
import type { Owner } from '../../services/owner';
import type { Language } from '../../strings/strings';
import { commerce } from './commerce';
import { licences } from './licences';
import { type Particulars, particulars } from './particulars';
import { privacy } from './privacy';
import { transmission } from './transmission';

type Translations = Record<Language, (owner: Particulars) => LegalSection[]>;

const DOCUMENTS: Record<LegalDocumentId, Translations> = {
  privacy,
  transmission,
  commerce,
  licences,
};

export function legalDocument(
  id: LegalDocumentId,
  language: Language,
  owner: Owner,
): LegalDocument {
  return { sections: DOCUMENTS[id][language](particulars(owner, language)) };
}

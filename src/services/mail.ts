export interface Draft {
  to: string | null;
  subject: string;
  body: string;
}

export interface MailService {
  /** Hands a draft to another app, where the user may send it. */
  compose(draft: Draft): Promise<void>;
}

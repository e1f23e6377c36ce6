export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app and tinybase's persister use. */
export interface Database {
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFiles {
  open(): Promise<Database>;
  /** Fills a second file, which `open` uses from then on. The first stays on disk as it is. */
  supersede(fill: (next: Database) => Promise<void>): Promise<void>;
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export interface FileService {
  /** Hands the user one JSON file made of these parts. */
  share(name: string, parts: string[]): Promise<void>;
  /** Null when the user picks nothing. */
  pick(): Promise<PickedFile | null>;
}

export interface Definition {
  pos: string;
  text: string;
}

/** The server's last answer for one word. */
export interface DefinitionCache {
  wordId: string;
  fetchedAt: number;
  definitions: Definition[];
}

/** The language decks on the app's server. A build that has no server has null in its place. */
export interface DeckServer {
  /** The parsed but unchecked JSON at a path under the decks folder, such as "ja.json". Fails with a `UserError`. */
  fetchDeckFile(path: string): Promise<unknown>;
}

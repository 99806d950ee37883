import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openStorage } from '../../data/storage';
import { openNodeSqlite } from '../../tools/nodeSqlite';
import { memoryKeyValues, memoryPictures } from '../../tools/replay/scriptedPhone';

export const NOW = Date.UTC(2030, 0, 1);

export const open = ({
  path = undefined,
  flags = new Map(),
  files = new Map(),
  connection = openNodeSqlite(path),
} = {}) =>
  openStorage({
    connection,
    keyValues: memoryKeyValues(flags),
    pictures: memoryPictures(files),
    apiLevel: 34,
    now: () => NOW,
  });

export const draft = (count, rest = {}) => ({
  name: 'Words',
  source: 'paste',
  cards: Array.from({ length: count }, (_, n) => ({ front: `front ${n}`, back: `back ${n}` })),
  ...rest,
});

export const cardsOf = (library, deck, search) => library.cards(deck.id, { afterSeq: 0, limit: 1e6, search });

/** Gives each test a path for a database in a folder of its own. */
export function withScratchFile() {
  const scratch = { folder: '', path: '' };
  beforeEach(() => {
    scratch.folder = mkdtempSync(join(tmpdir(), 'swipe-study-test-'));
    scratch.path = join(scratch.folder, 'library.db');
  });
  afterEach(() => rmSync(scratch.folder, { recursive: true }));
  return scratch;
}

import type { SqlValue } from '../../src/logic/common/sql';
import type { DeckWorkload } from '../../src/logic/library/library';
import type { StudyCard, StudyStore } from '../../src/logic/scheduling/pick';
import { latestBelievableDue, type Review } from '../../src/logic/scheduling/review';
import { CARD_JSON, parseCard } from './cards';
import type { Queries } from './database';

const studyCardAt = (seq: string): string => `
  SELECT ${CARD_JSON} AS card, json_array(shown_count, last_shown_at, known, ease, due_at) AS review
  FROM cards LEFT JOIN reviews ON card_seq = seq WHERE seq = ${seq}`;

function parseReview(json: string): Review | null {
  const [shownCount, lastShownAt, known, ease, dueAt] = JSON.parse(json);
  if (shownCount === null) return null;
  return { shownCount, lastShownAt, known: known === null ? null : known === 1, ease, dueAt };
}

const firstOf = (table: string, where: string, order: string): string => `
  (SELECT card_seq FROM ${table}
   WHERE deck_id = ?1 AND ${where} AND instr(?2, ',' || card_seq || ',') = 0 ORDER BY ${order} LIMIT 1)`;

// Cards dated by a wrong clock count as due now. Two ranges of the index, since an OR would scan the deck.
const DUE_NOW = `(SELECT deck_id, card_seq FROM reviews WHERE due_at = ?3
  UNION ALL SELECT deck_id, card_seq FROM reviews INDEXED BY reviews_by_due WHERE due_at > ?4)`;

const WAITING_CARD = studyCardAt(`coalesce(
  ${firstOf('reviews', 'due_at < ?3', 'due_at, card_seq')},
  ${firstOf(DUE_NOW, 'true', 'card_seq')},
  ${firstOf('unseen', 'true', 'card_seq')})`);

const SOONEST_CARD = studyCardAt(firstOf('reviews', 'true', 'due_at, card_seq'));

// A card deleted in the meantime has no deck, and its review is ignored.
const SAVE_REVIEW = `
  INSERT OR IGNORE INTO reviews VALUES (?1, (SELECT deck_id FROM cards WHERE seq = ?1), ?2, ?3, ?4, ?5, ?6)
  ON CONFLICT DO UPDATE SET shown_count = ?2, last_shown_at = ?3, known = ?4, ease = ?5, due_at = ?6`;

export function createStudyStore(db: Queries): StudyStore {
  async function select(
    sql: string,
    deckId: string,
    skip: number[],
    ...more: SqlValue[]
  ): Promise<StudyCard | null> {
    const [row] = await db.all<{ card: string; review: string }>(sql, [deckId, `,${skip.join()},`, ...more]);
    return row ? { card: parseCard(row.card), review: parseReview(row.review) } : null;
  }

  return {
    lastTurn: async () => (await db.all<{ deck_seq: number }>('SELECT deck_seq FROM turn'))[0]?.deck_seq ?? 0,
    waitingCard: (deckId, skip, now) => select(WAITING_CARD, deckId, skip, now, latestBelievableDue(now)),
    flush: async () => void (await db.all('PRAGMA wal_checkpoint')),
    soonestCard: (deckId, skip) => select(SOONEST_CARD, deckId, skip),
    saveReview: (card, { shownCount, lastShownAt, known, ease, dueAt }) =>
      db.run(SAVE_REVIEW, [
        card.seq,
        shownCount,
        lastShownAt,
        known === null ? null : Number(known),
        ease,
        dueAt,
      ]),
  };
}

export const selectWorkload = (db: Queries, now: number): Promise<DeckWorkload[]> =>
  db.all<DeckWorkload>(
    `SELECT id AS deckId,
       (SELECT count(*) FROM reviews WHERE deck_id = id AND due_at <= ?1) +
       (SELECT count(*) FROM reviews WHERE deck_id = id AND due_at > ?2) AS due,
       (SELECT count(*) FROM unseen WHERE deck_id = id) AS unseen
     FROM decks WHERE in_session`,
    [now, latestBelievableDue(now)],
  );

export async function deleteReviews(db: Queries): Promise<void> {
  await db.run('INSERT INTO unseen SELECT deck_id, card_seq FROM reviews');
  await db.run('DELETE FROM reviews');
  await db.run('UPDATE turn SET deck_seq = 0');
}

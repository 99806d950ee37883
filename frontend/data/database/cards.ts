import type { Library } from '../../src/logic/library/library';
import type { Card, CardText, DraftCard, Lesson } from '../../src/logic/library/model';
import type { Queries } from './database';

/** A row as one JSON array, which is quicker to read than its columns one by one. */
export const CARD_JSON = `json_array(seq, id, cards.deck_id, front, back, example, front_image_path, back_image_path,
  ai_generated, source_page, json(lesson), created_at)`;

export function parseCard(json: string): Card {
  const [
    seq,
    id,
    deckId,
    front,
    back,
    example,
    frontImagePath,
    backImagePath,
    ai,
    sourcePage,
    lesson,
    createdAt,
  ] = JSON.parse(json);
  return {
    seq,
    id,
    deckId,
    front,
    back,
    example,
    frontImagePath,
    backImagePath,
    aiGenerated: ai === 1,
    sourcePage,
    lesson,
    createdAt,
  };
}

export type NewCard = Omit<Card, 'seq' | 'deckId' | 'createdAt'>;

const lessonText = (lesson: Lesson | null | undefined): string | null =>
  lesson ? JSON.stringify(lesson) : null;

/** One statement for the whole batch: each call to the native side costs more than a row. */
export async function insertCards(db: Queries, deckId: string, cards: NewCard[], now: number): Promise<void> {
  const rows = cards.map((card) => [
    card.id,
    card.front,
    card.back,
    card.example,
    card.frontImagePath,
    card.backImagePath,
    card.aiGenerated,
    card.sourcePage,
    lessonText(card.lesson),
  ]);
  await db.run(
    `INSERT INTO cards (deck_id, created_at, id, front, back, example,
       front_image_path, back_image_path, ai_generated, source_page, lesson)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
       value ->> 4, value ->> 5, value ->> 6, value ->> 7, value ->> 8
     FROM json_each(?) ORDER BY key`,
    [deckId, now, JSON.stringify(rows)],
  );
  await db.run(
    'INSERT INTO unseen SELECT deck_id, seq FROM cards WHERE seq > (SELECT max(seq) FROM cards) - ?',
    [cards.length],
  );
  await db.run('UPDATE decks SET card_count = card_count + ? WHERE id = ?', [cards.length, deckId]);
}

export async function selectCards(
  db: Queries,
  ...[deckId, { afterSeq, limit, search = '' }]: Parameters<Library['cards']>
): Promise<Card[]> {
  const rows = await db.all<{ card: string }>(
    `SELECT ${CARD_JSON} AS card FROM cards WHERE deck_id = ?1 AND seq > ?2
       AND (front GLOB ?4 OR back GLOB ?4) ORDER BY seq LIMIT ?3`,
    [deckId, afterSeq, limit, anyCasePattern(search)],
  );
  return rows.map((row) => parseCard(row.card));
}

// SQLite's LIKE ignores case only in ASCII. In brackets, GLOB's wildcards are plain characters too.
function anyCasePattern(text: string): string {
  const letters = [...text].map((letter) =>
    letter === '^' || letter === ']' ? letter : `[${letter.toLowerCase()}${letter.toUpperCase()}]`,
  );
  return `*${letters.join('')}*`;
}

export async function selectCard(db: Queries, cardSeq: number): Promise<Card | null> {
  const [row] = await db.all<{ card: string }>(`SELECT ${CARD_JSON} AS card FROM cards WHERE seq = ?`, [
    cardSeq,
  ]);
  return row ? parseCard(row.card) : null;
}

export const updateCard = (db: Queries, card: Card, text: CardText, lesson: Lesson | null): Promise<void> =>
  db.run('UPDATE cards SET front = ?, back = ?, example = ?, lesson = ?, edited = 1 WHERE seq = ?', [
    text.front,
    text.back,
    text.example,
    lessonText(lesson),
    card.seq,
  ]);

export async function reviseCards(db: Queries, deckId: string, revised: DraftCard[]): Promise<void> {
  const rows = revised.map((card) => [
    card.lesson?.meaningId,
    card.front,
    card.back,
    card.example,
    lessonText(card.lesson),
  ]);
  await db.run(
    `UPDATE cards SET front = value ->> 1, back = value ->> 2, example = value ->> 3, lesson = value ->> 4
     FROM json_each(?) WHERE deck_id = ? AND NOT edited AND lesson ->> 'meaningId' = value ->> 0`,
    [JSON.stringify(rows), deckId],
  );
}

export async function deleteCard(db: Queries, { seq, deckId }: Card): Promise<void> {
  await db.run('DELETE FROM reviews WHERE card_seq = ?', [seq]);
  await db.run('DELETE FROM unseen WHERE deck_id = ? AND card_seq = ?', [deckId, seq]);
  await db.run('DELETE FROM cards WHERE seq = ?', [seq]);
  await db.run('UPDATE decks SET card_count = card_count - 1 WHERE id = ?', [deckId]);
}

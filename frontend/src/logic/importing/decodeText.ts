import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const STRETCH = 4096;
const REPEATS = 4;

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(sampleOf(bytes)) ?? undefined);
}

/**
 * chardet makes some thirty passes over its input, so it gets only the stretch where ASCII ends.
 * It gets it four times: with fewer than four accents it takes English in UTF-8 for Latin-1.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
  let accent = 0;
  while (accent < bytes.length && (bytes[accent] as number) < 0x80) accent += 1;
  const rest = bytes.subarray(Math.max(accent - STRETCH / 2, 0)).subarray(0, 2 * STRETCH);
  // No encoding has a byte this low inside a character, so the cut splits none.
  const cut = rest.findIndex((byte, index) => index >= STRETCH && byte < 0x30);
  const stretch = cut < 0 ? rest : rest.subarray(0, cut);
  return new Uint8Array(stretch.length * REPEATS).map(
    (_, index) => stretch[index % stretch.length] as number,
  );
}

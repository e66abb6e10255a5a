/** The manner of articulation of a syllable's initial. */
export type Manner =
  'stop' | 'aspiratedStop' | 'affricate' | 'aspiratedAffricate' | 'fricative' | 'sonorant' | 'none';

const INITIALS_BY_MANNER: readonly (readonly [Manner, string])[] = [
  ['stop', 'ㄅㄉㄍ'],
  ['aspiratedStop', 'ㄆㄊㄎ'],
  ['affricate', 'ㄐㄓㄗ'],
  ['aspiratedAffricate', 'ㄑㄔㄘ'],
  ['fricative', 'ㄈㄏㄒㄕㄙ'],
  ['sonorant', 'ㄇㄋㄌㄖ'],
];

export function getManner(syllable: string): Manner {
  const entry = INITIALS_BY_MANNER.find(([, initials]) => initials.includes(syllable.charAt(0)));
  return entry?.[0] ?? 'none';
}

export function startsVoiceless(syllable: string): boolean {
  const manner = getManner(syllable);
  return manner !== 'sonorant' && manner !== 'none';
}

/** Stops and affricates begin with a silent closure. */
export function startsWithClosure(syllable: string): boolean {
  return startsVoiceless(syllable) && getManner(syllable) !== 'fricative';
}

export function isAspirated(syllable: string): boolean {
  const manner = getManner(syllable);
  return manner === 'aspiratedStop' || manner === 'aspiratedAffricate';
}

/** ISO 639-1 codes of the languages that the app speaks. */
export const LANGUAGES = ['en', 'ja', 'vi', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The meaning of every course item, pack item and chat line, by id. Semicolons separate senses. */
export type Meanings = Readonly<Record<string, string>>;

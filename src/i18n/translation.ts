import type { Meanings } from '../core/meanings/meanings';
import type { english } from './en/english';

/** The keys of `Source` with any text. A language without a singular form has no `_one` keys. */
type Translation<Source> = {
  readonly [Key in keyof Source as Exclude<Key, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & { readonly [Key in keyof Source as Extract<Key, `${string}_one`>]?: string };

/** Every interface string of one language. */
export type Strings = Translation<typeof english>;

export interface LanguageResources {
  readonly strings: Strings;
  readonly meanings: Meanings;
}

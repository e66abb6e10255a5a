declare module 'wink-lemmatizer' {
  /** Each function returns `word` itself if it is not an inflected form of that part of speech. */
  const lemmatizer: Record<'noun' | 'verb' | 'adjective', (word: string) => string>;
  export default lemmatizer;
}

export const SPEECH_LANGUAGE = 'zh-TW';

const TAIWAN_MANDARIN_TAG = /^(zh|zho|cmn)[-_](hant[-_])?twn?($|[-_])/i;

/** Platforms report this language as zh-TW, zh_TW, cmn-TW, zh-Hant-TW or zh_TW_#Hant. */
export function isTaiwanMandarin(languageTag: string): boolean {
  return TAIWAN_MANDARIN_TAG.test(languageTag);
}

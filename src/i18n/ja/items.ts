import type { Strings } from '../translation';

export const items: Strings['items'] = {
  count_other: '{{count, number}}件',
  chinese: '中国語',
  meaning: '意味',
  unknownReading: '?',
  changeReading: '“{{character}}”、{{reading}}、読みを変更',
  readingsOf: '“{{character}}”の読み',
  typeReading: '自分で入力',
  convertedFromSimplified: '“{{text}}”を繁体字に直しました',
  dictionaryLoading: '辞書を読み込み中',
  dictionaryFailed: '辞書を読み込めませんでした。',
  noVoice: '端末の設定で、中国語（台湾）の音声を追加してください。',
  validationErrors: {
    noChinese: '漢字が1字以上必要です。',
    hanziTooLong: '中国語は{{maxLength}}文字までです。',
    meaningTooLong: '意味は{{maxLength}}文字までです。',
    missingReading: '読みのない字があります。タップして注音を入力してください。',
  },
  entry: {
    title: '“{{character}}”の注音',
    instructions: '符号を打ってから、声調キーかスペースを押してください。',
    backspace: '最後の符号を削除',
    notSyllable: '中国語にはない音節です。',
  },
};

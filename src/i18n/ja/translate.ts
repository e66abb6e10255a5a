import type { Strings } from '../translation';

export const translate: Strings['translate'] = {
  language: '言語',
  chooseLanguage: '翻訳元の言語',
  deviceLanguage: '端末の言語（{{languageCode}}）',
  text: '単語または文',
  privacy:
    'このテキストは端末の外に出ます。アプリのサーバーに送られ、翻訳プロバイダーに渡ることもあります。',
  submit: '翻訳',
  working: '翻訳中…',
  offline: 'インターネット接続が必要です。',
  tooLong: '{{maxLength}}文字までです。',
  edictCredit:
    'EDICT（© the Electronic Dictionary Research and Development Group）の単語を含みます。',
  capabilities: {
    loading: 'サーバーの対応状況を確認中…',
    failed: 'サーバーの対応状況を確認できませんでした。翻訳は試せます。',
    sentences: 'このサーバーは、どの言語からでも単語と文を翻訳できます。',
    words: 'このサーバーは単語と決まり文句を翻訳します。それ以外の文には、候補を提案します。',
    languages: '対応言語：{{languages}}',
  },
  suggestions: {
    notice:
      '全体の訳はありませんが、こちらが参考になるかもしれません。それぞれ、下に表示された意味で保存されます。',
    words: 'テキストの中の単語',
    sentences: '似ている文',
    submit: '選んだものを確認',
  },
  errors: {
    failed: '翻訳できませんでした。もう一度試すか、中国語で入力してください。',
    unsupportedLanguage:
      'このサーバーは{{language}}から翻訳できません。別の言語を選ぶか、中国語で入力してください。',
    unsupportedText:
      'このサーバーには、この訳がありません。つづりと言語を確認するか、もっと簡単な単語を試すか、中国語で入力してください。',
  },
};

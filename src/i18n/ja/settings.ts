import type { Strings } from '../translation';

export const settings: Strings['settings'] = {
  language: '言語',
  languageFailed: 'その言語を読み込めませんでした。接続を確認して、もう一度お試しください。',
  sound: '音声',
  voice: '読み上げる声',
  deviceVoice: 'この端末の音声を使う',
  deviceVoiceDescription: 'コースの単語と文に使います。符号は上の声のままです。',
  autoplay: '音声の自動再生',
  autoplayDescription: '項目が出るたびに再生します。',
  help: '入力中のサポート',
  hints: 'ヒント',
  hintLevels: { always: '常に表示', afterError: 'ミスの後', never: 'なし' },
  pinyin: 'ピンイン',
  keyGuidance: 'キーのガイド',
  keyGuidanceDescription: '間違えたとき、正しいキーを光らせます。',
  keyboard: 'キーボード',
  arrangement: 'キーの並び方',
  arrangements: { iphone: 'iPhone', android: 'Android', computer: 'パソコン' },
  replayIntro: 'イントロをもう一度見る',
};

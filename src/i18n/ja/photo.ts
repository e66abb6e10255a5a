import type { Strings } from '../translation';

export const photo: Strings['photo'] = {
  help: 'メニュー、看板、教科書、チャットなどを撮影します。写真はこの端末の中で読み取り、外には送りません。',
  sources: { camera: '写真を撮る', library: '写真を選ぶ' },
  openSettings: '端末の設定を開く',
  pickErrors: {
    permissionDenied:
      '文字を読み取るには、カメラや写真へのアクセスが必要です。端末の設定で許可できます。',
    cameraUnavailable: 'カメラを使えません。代わりに写真を選んでください。',
    failed: 'カメラや写真を開けませんでした。もう一度お試しください。',
  },
  title: '文字を選ぶ',
  image: '見つかった行に印をつけた写真',
  excerpt: '写真の中のこの行',
  reading: '写真を読み取り中…',
  instructions: '行をタップして選びます。見落とされた文字は、ドラッグして囲んでください。',
  doubtfulInstructions_other:
    '{{count}}行は読み違いかもしれません。タップして選ぶか、ドラッグして囲んでください。',
  doubtfulLine: '読み違いかもしれません。写真と見比べてください。',
  lines: '見つかった行',
  allLines: 'すべて',
  turn: '写真を回転',
  downward: '縦書き',
  showWhole: '写真全体を表示',
  review_other: '{{count}}行を確認',
  adjust: '写真の切り抜き・回転',
  retry: 'もう一度試す',
  chooseAnother: '別の写真を使う',
  noText: '文字が見つかりません。',
  noTextAdvice: {
    undecodable:
      'ファイルが壊れているか、HEICなど、ここでは開けない形式です。JPEGかPNGを選ぶか、スクリーンショットを撮ってください。',
    engineFailed:
      '文字認識を読み込めなかったか、途中で止まりました。ブラウザでは、初回にインターネット接続が必要です。',
    tooLong: '画像がとても長いため、文字が小さくなっています。一部をドラッグして囲んでください。',
    emptyPhoto: '中国語をドラッグして囲んでください。写真が横向きなら回転してください。',
    emptyBox:
      '文字にぴったり合わせて囲むか、もっと鮮明な写真でお試しください。手書きや飾り文字は読み取れません。',
  },
};

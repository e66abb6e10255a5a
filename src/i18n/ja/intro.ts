import type { Strings } from '../translation';

export const intro: Strings['intro'] = {
  zhuyin: {
    title: 'モモだよ、よろしく',
    message:
      '台湾では、注音（ボポモフォ）という37の符号で読みを打って、中国語を入力します。3つまでの符号と声調で、漢字1字になります。',
  },
  keyboard: {
    title: '台湾の定番配列',
    message:
      '名前は「大千配列」。符号は縦の列に順番どおり並んでいて、1字ごとに色つきの声調キーで締めくくります。',
    diagram: '大千配列のキーボード。最上段に声調キーが4つあり、第1声はスペースです',
  },
  library: {
    title: 'ステージは7つ',
    message: 'ライブラリで、符号、単語、文の順に進みます。どちらの声で読み上げますか？',
  },
  panelPosition: '{{total}}ページ中{{number}}ページ目',
  next: '次へ',
  close: 'イントロを閉じる',
  start: '学習を始める',
};

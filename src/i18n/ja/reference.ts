import type { Strings } from '../translation';

export const reference: Strings['reference'] = {
  chart: {
    title: '注音符号の一覧',
    summary: '37の符号と声調',
    help: 'タップすると、発音と覚え方がわかります。',
    sections: {
      initials: '子音',
      vowels: '母音',
      compounds: 'キー2つの母音',
      tones: '声調',
    },
    compound: 'ピンインの{{pinyin}}はキー2つ。{{first}}、{{second}}の順に打ちます。',
    compoundAlone: '前に子音がないときは{{pinyin}}とつづります。',
    example: '“{{hanzi}}” {{syllable}} · {{meaning}}',
  },
  guide: {
    title: '注音キーボードを追加',
    summary: 'iPhone、Android、macOS、Windows',
    help: 'お使いの端末には、注音キーボードがもう入っています。メニューの名前はバージョンによって少し違います。',
    iphone: {
      name: 'iPhone・iPad',
      open: '設定 › 一般 › キーボード › キーボード › 新しいキーボードを追加、の順に開きます。',
      add: '「中国語（繁体字）」から「注音 – 標準」を選びます。',
      switch: '入力中に地球儀キーをタップして切り替えます。',
    },
    android: {
      name: 'Android（Gboard）',
      open: 'Gboardの設定 › 言語 › キーボードを追加、の順に開きます。',
      add: '台湾の「中国語（繁体）」から、注音のレイアウトを選びます。',
      switch: '入力中に地球儀キーをタップするか、スペースを長押しして切り替えます。',
    },
    macos: {
      name: 'macOS',
      open: 'システム設定 › キーボード › 入力ソース › 編集、の順に開きます。',
      add: '「+」をクリックし、「中国語（繁体字）」から「注音 – 繁体字」を選びます。',
      switch: 'Control+スペースか、地球儀キーで切り替えます。',
    },
    windows: {
      name: 'Windows',
      open: '設定 › 時刻と言語 › 言語と地域 › 言語の追加、の順に開きます。',
      add: '「中国語（繁体字、台湾）」を選びます。Microsoft Bopomofoが含まれています。',
      switch: 'Windowsキー+スペースで切り替えます。',
    },
  },
};

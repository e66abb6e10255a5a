import type { Strings } from '../translation';

export const about: Strings['about'] = {
  title: 'このアプリについて',
  version: 'Zhuyin Typing Tutor バージョン{{version}}',
  privacy: '端末の外に送られるもの',
  credits: 'クレジット',
  topics: {
    course: {
      name: 'コースと単語パック',
      text: '単語、文、読み、意味はAIで作成したもので、ネイティブの確認は受けていません。読みは入力メソッドのlibchewingと照合しました。',
    },
    languages: {
      name: '日本語・ベトナム語・インドネシア語',
      text: 'これらの言語の文章はAIで作成したもので、ネイティブの確認は受けていません。',
    },
    voices: {
      name: '音声：gcin-voice',
      text: 'どちらの声も、台湾の男性1人が1音節ずつ録音した音声（© 2014 Edward Der-Hua Liu、GPL-3またはLGPL-3）の高さをソフトウェアで調整し、つないだものです。女性の声は、その声を高くしたものです。ネイティブの確認は受けていません。',
    },
    cedict: {
      name: 'CC-CEDICT',
      text: 'MDBGが公開している単語、読み、意味。CC BY-SA 4.0。これを台湾の読みに合わせた本アプリの辞書も、同じライセンスです。',
    },
    cns: {
      name: 'CNS 11643 “全字庫”',
      text: '台湾政府が公開している、まれな漢字の読み。Open Government Data License 1.0。',
    },
    inputMethod: {
      name: 'libchewing、Rime、libime',
      text: '変換候補には、libchewing（© the Chewing development team、LGPL-2.1）、Rimeのessay（© GONG Chen and Kunki Chiu、LGPL-3）、libime（© CSSlayer、LGPL-2.1以降）の単語と頻度を加工したものと、AIで作成した日常のメッセージを使っています。',
    },
    jieba: { name: 'jieba', text: '単語の頻度と品詞。MIT License。' },
    opencc: { name: 'OpenCC', text: '簡体字から繁体字への変換。Apache License 2.0。' },
    pinyinPro: { name: 'pinyin-proのデータ', text: '単語の読みの補完。ISC License。' },
    translation: {
      name: 'ほかの言語の単語',
      text: 'サーバーの単語リストは、Wiktionary（CC BY-SA 3.0）、Electronic Dictionary Research and Development Groupの辞書EDICT（CC BY-SA 3.0）、Princeton WordNetとOpen Multilingual Wordnet（それぞれのオープンライセンス）、libhangul（BSDライセンス）、Unicode CLDR（Unicode License）を加工したものです。',
    },
    characterShapes: {
      name: '写真の読み取りに使う字形',
      text: 'Noto Sans TC、Cactus Classical Serif、LXGW WenKai、Roboto、Tinos（SIL Open Font License 1.1）と、Make Me a Hanziに収録されたArphic Technologyのフォントの輪郭（Arphic Public License）から計測しました。',
    },
    font: {
      name: 'Noto Sans TC、Noto Sans JP',
      text: '漢字、注音符号、日本語のフォント。SIL Open Font License 1.1。',
    },
    icons: { name: 'Lucide', text: 'アイコン。ISC License。' },
  },
};

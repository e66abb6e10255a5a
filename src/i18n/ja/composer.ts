import type { Strings } from '../translation';

export const composer: Strings['composer'] = {
  candidates: '変換候補',
  extraCharacters: '句読点と数字',
  expand: 'ほかの候補',
  collapse: 'キーに戻る',
  showMore: 'もっと見る',
  shortSpaceBar: 'スペース',
  keyNames: {
    backspace: '削除',
    comma: 'カンマ',
    fullStop: '句点',
    questionMark: '疑問符',
    exclamationMark: '感嘆符',
  },
};

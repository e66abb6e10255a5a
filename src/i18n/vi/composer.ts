import type { Strings } from '../translation';

export const composer: Strings['composer'] = {
  candidates: 'Chữ đề xuất',
  extraCharacters: 'Dấu câu và số',
  expand: 'Thêm chữ đề xuất',
  collapse: 'Về bàn phím',
  showMore: 'Xem thêm',
  shortSpaceBar: 'cách',
  keyNames: {
    backspace: 'phím xóa',
    comma: 'dấu phẩy',
    fullStop: 'dấu chấm',
    questionMark: 'dấu chấm hỏi',
    exclamationMark: 'dấu chấm than',
  },
};

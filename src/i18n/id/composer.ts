import type { Strings } from '../translation';

export const composer: Strings['composer'] = {
  candidates: 'Saran',
  extraCharacters: 'Tanda baca dan angka',
  expand: 'Saran lainnya',
  collapse: 'Kembali ke keyboard',
  showMore: 'Lihat lainnya',
  shortSpaceBar: 'spasi',
  keyNames: {
    backspace: 'tombol hapus',
    comma: 'koma',
    fullStop: 'titik',
    questionMark: 'tanda tanya',
    exclamationMark: 'tanda seru',
  },
};

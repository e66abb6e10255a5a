import type { Strings } from '../translation';

export const items: Strings['items'] = {
  count_other: '{{count, number}} item',
  chinese: 'Mandarin',
  meaning: 'Arti',
  unknownReading: '?',
  changeReading: '{{character}}, {{reading}}, ubah cara baca',
  readingsOf: 'Cara baca {{character}}',
  typeReading: 'Ketik sendiri',
  convertedFromSimplified: 'Diubah ke Tradisional dari {{text}}',
  dictionaryLoading: 'Memuat kamus',
  dictionaryFailed: 'Kamus gagal dimuat.',
  noVoice: 'Pasang suara Mandarin Taiwan di setelan perangkat.',
  validationErrors: {
    noChinese: 'Perlu setidaknya satu hanzi.',
    hanziTooLong: 'Teks Mandarin maksimal {{maxLength}} karakter.',
    meaningTooLong: 'Arti maksimal {{maxLength}} karakter.',
    missingReading: 'Ada hanzi tanpa cara baca. Ketuk, lalu ketik Zhuyin-nya.',
  },
  entry: {
    title: 'Zhuyin untuk {{character}}',
    instructions: 'Ketik simbolnya, lalu tombol nada atau spasi.',
    backspace: 'Hapus simbol terakhir',
    notSyllable: 'Itu bukan suku kata Mandarin.',
  },
};

import type { Strings } from '../translation';

export const about: Strings['about'] = {
  title: 'Tentang',
  version: 'Zhuyin Typing Tutor, versi {{version}}',
  privacy: 'Data yang dikirim keluar',
  credits: 'Sumber dan lisensi',
  topics: {
    course: {
      name: 'Kursus dan paket kata',
      text: 'Kata, kalimat, cara baca, dan artinya ditulis dengan AI, dan belum diperiksa penutur asli. Cara bacanya sudah dibandingkan dengan metode input libchewing.',
    },
    languages: {
      name: 'Bahasa Jepang, Vietnam, dan Indonesia',
      text: 'Teks aplikasi dalam bahasa-bahasa ini ditulis dengan AI, dan belum diperiksa penutur asli.',
    },
    voices: {
      name: 'Suara: gcin-voice',
      text: 'Kedua suara dibuat dari rekaman suku kata seorang pria Taiwan (© 2014 Edward Der-Hua Liu, GPL-3 atau LGPL-3), yang diatur nadanya dan disambung dengan perangkat lunak. Suara wanita adalah suaranya yang ditinggikan. Keduanya belum diperiksa penutur asli.',
    },
    cedict: {
      name: 'CC-CEDICT',
      text: 'Kata, cara baca, dan arti, diterbitkan oleh MDBG. Berlisensi CC BY-SA 4.0, begitu juga kamus aplikasi ini, yang menyesuaikannya dengan cara baca Taiwan.',
    },
    cns: {
      name: 'CNS 11643 (全字庫)',
      text: 'Cara baca hanzi langka, dari pemerintah Taiwan. Lisensi Open Government Data 1.0.',
    },
    jieba: { name: 'jieba', text: 'Frekuensi dan kelas kata. Lisensi MIT.' },
    opencc: {
      name: 'OpenCC',
      text: 'Konversi hanzi Sederhana ke Tradisional. Lisensi Apache 2.0.',
    },
    pinyinPro: { name: 'Data pinyin-pro', text: 'Tambahan cara baca kata. Lisensi ISC.' },
    translation: {
      name: 'Kata dari bahasa lain',
      text: 'Daftar kata di server diolah dari Wiktionary (CC BY-SA 3.0), kamus EDICT milik Electronic Dictionary Research and Development Group (CC BY-SA 3.0), Princeton WordNet dan Open Multilingual Wordnet (lisensi terbuka masing-masing), libhangul (Lisensi BSD), serta Unicode CLDR (Lisensi Unicode).',
    },
    inputMethod: {
      name: 'libchewing, Rime, dan libime',
      text: 'Saran keyboard diolah dari kata dan frekuensi milik libchewing (© tim pengembang Chewing, LGPL-2.1), essay dari Rime (© GONG Chen dan Kunki Chiu, LGPL-3), dan libime (© CSSlayer, LGPL-2.1 atau lebih baru), ditambah pesan sehari-hari yang ditulis dengan AI.',
    },
    characterShapes: {
      name: 'Bentuk hanzi untuk membaca foto',
      text: 'Diukur dari Noto Sans TC, Cactus Classical Serif, LXGW WenKai, Roboto, dan Tinos (Lisensi SIL Open Font 1.1), serta dari kontur font Arphic Technology dalam Make Me a Hanzi (Lisensi Publik Arphic).',
    },
    font: {
      name: 'Noto Sans TC dan Noto Sans JP',
      text: 'Hanzi, simbol Zhuyin, dan teks Jepang. Lisensi SIL Open Font 1.1.',
    },
    icons: { name: 'Lucide', text: 'Ikon. Lisensi ISC.' },
  },
};

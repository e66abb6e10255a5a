import type { Strings } from '../translation';

export const reference: Strings['reference'] = {
  chart: {
    title: 'Tabel simbol',
    summary: 'Semua 37 simbol dan nadanya',
    help: 'Ketuk untuk mendengar dan melihat cara mengingatnya.',
    sections: {
      initials: 'Konsonan',
      vowels: 'Vokal',
      compounds: 'Vokal dua tombol',
      tones: 'Nada',
    },
    compound: 'Pinyin “{{pinyin}}” itu dua tombol: {{first}}, lalu {{second}}.',
    compoundAlone: 'Tanpa konsonan di depannya, ejaannya “{{pinyin}}”.',
    example: '{{hanzi}} {{syllable}} · {{meaning}}',
  },
  guide: {
    title: 'Pasang keyboard Zhuyin',
    summary: 'Untuk iPhone, Android, macOS, dan Windows',
    help: 'Perangkatmu sudah punya keyboard Zhuyin. Nama menu bisa sedikit berbeda di tiap versi.',
    iphone: {
      name: 'iPhone dan iPad',
      open: 'Buka Pengaturan › Umum › Papan Ketik › Papan Ketik › Tambah Papan Ketik Baru.',
      add: 'Pilih Tionghoa (Tradisional), lalu Zhuyin – Standar.',
      switch: 'Saat mengetik, ketuk tombol bola dunia untuk beralih.',
    },
    android: {
      name: 'Android, dengan Gboard',
      open: 'Buka setelan Gboard › Bahasa › Tambahkan keyboard.',
      add: 'Pilih China (Tradisional) untuk Taiwan, lalu tata letak Zhuyin (注音).',
      switch: 'Saat mengetik, ketuk tombol bola dunia atau tahan spasi untuk beralih.',
    },
    macos: {
      name: 'macOS',
      open: 'Buka Pengaturan Sistem › Papan Ketik › Sumber Input › Edit.',
      add: 'Klik +, pilih Tionghoa (Tradisional), lalu Zhuyin – Tradisional.',
      switch: 'Tekan Control dan Spasi, atau tombol bola dunia, untuk beralih.',
    },
    windows: {
      name: 'Windows',
      open: 'Buka Pengaturan › Waktu & bahasa › Bahasa & kawasan › Tambahkan bahasa.',
      add: 'Pilih Tionghoa (Tradisional, Taiwan), yang sudah berisi Microsoft Bopomofo.',
      switch: 'Tekan tombol Windows dan Spasi untuk beralih.',
    },
  },
};

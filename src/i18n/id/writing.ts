import type { Strings } from '../translation';

export const writing: Strings['writing'] = {
  title: 'Menulis bebas',
  summary: 'Ketik apa saja, lalu salin, bagikan, atau simpan',
  field: 'Teksmu',
  placeholder: 'Ketik bunyinya, lalu ketuk hanzi yang kamu maksud.',
  copy: 'Salin',
  copied: 'Tersalin.',
  copyFailed: 'Teks gagal disalin. Coba lagi.',
  share: 'Bagikan',
  shareFailed: 'Teks gagal dibagikan. Salin saja.',
  save: 'Ke Kosakataku',
  nothingToSave: 'Tulis teks Mandarin dulu.',
  newLine: 'Baris baru',
  clear: 'Kosongkan',
  clearQuestion: 'Hapus seluruh teksmu?',
};

import type { Strings } from '../translation';

export const today: Strings['today'] = {
  title: 'Hari Ini',
  reviewCount: '{{count}} perlu diulang',
  reviewAndNewCount: '{{count}} perlu diulang, {{newCount}} baru',
  minutes_other: 'Sekitar {{count}} menit',
  start: 'Mulai',
  startLabel: 'Latihan Hari Ini',
  done: 'Selesai untuk hari ini.',
  moreReady: 'Masih ada lagi, kalau kamu mau.',
  practiseMore: 'Berlatih lagi',
  nothingDue: 'Belum ada yang perlu diulang.',
  nextReview_other: 'Pengulangan berikutnya {{count}} hari lagi.',
  learnNew_other: 'Pelajari {{count}} kata baru',
  weekdayInitial: '{{date, datetime(weekday: narrow)}}',
  weekLabel: 'Hari berlatih dalam tujuh hari terakhir: {{count}}',
  sources: {
    title: 'Bahan latihan Hari Ini',
    summary: 'Pilih folder dan paketnya',
    help: 'Latihan Hari Ini mengulang item yang dicentang, dan mengambil item baru dari urutan teratas. Melepas centang tidak menghapus kemajuan.',
    folders: 'Folderku',
  },
  strengths: {
    new: 'Baru',
    seen: 'Dilihat',
    learning: 'Dipelajari',
    familiar: 'Kenal',
    strong: 'Hafal',
  },
  folder: {
    practise: 'Latihan',
    lockedTitle: 'Selesaikan jalur belajar dulu',
    lockedMessage_other: 'Kosakatamu bisa dilatih setelah tahap 7. Tinggal {{count}} sesi lagi.',
    openPath: 'Buka jalur belajar',
  },
};

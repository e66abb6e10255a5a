import type { Strings } from '../translation';

export const common: Strings['common'] = {
  back: 'Kembali',
  cancel: 'Batal',
  done: 'Selesai',
  next: 'Lanjut: {{title}}',
  save: 'Simpan',
  delete: 'Hapus',
  undo: 'Urungkan',
  labelWithValue: '{{label}}: {{value}}',
  exportFailed: 'File gagal dibuat. Pastikan masih ada ruang kosong, lalu coba lagi.',
  readFailed: 'File itu tidak terbaca. Coba lagi, atau pilih yang lain.',
  discard: {
    title: 'Buang perubahanmu?',
    message: 'Yang kamu isi di sini belum disimpan.',
    stay: 'Lanjut mengedit',
    confirm: 'Buang',
  },
  tryAgain: 'Coba lagi',
  saveAgain: 'Coba simpan lagi',
  percent: '{{value}}%',
  tabs: { library: 'Pustaka', words: 'Kosakataku', records: 'Hasil', settings: 'Setelan' },
  voices: { female: 'Wanita', male: 'Pria' },
  storageErrors: {
    full: 'Gagal menyimpan karena penyimpanan perangkat penuh. Kosongkan sebagian, lalu coba lagi.',
    unavailable:
      'Penyimpanan diblokir, jadi tidak ada yang bisa disimpan. Izinkan aplikasi ini menyimpan data, lalu coba lagi.',
    newerFormat:
      'Datamu disimpan oleh versi aplikasi yang lebih baru. Perbarui aplikasi untuk membukanya. Tidak ada yang diubah.',
    unexpected: 'Terjadi kesalahan, dan tidak ada yang diubah. Silakan coba lagi.',
  },
  errors: {
    openTitle: 'Datamu tidak bisa dibuka',
    screenTitle: 'Terjadi kesalahan',
    screenMessage: 'Layar ini bermasalah. Kemajuan dan kata yang tersimpan tetap aman.',
    notFoundTitle: 'Tidak ditemukan',
    notFoundMessage: 'Halaman ini tidak ada.',
    backToLibrary: 'Kembali ke Pustaka',
  },
};

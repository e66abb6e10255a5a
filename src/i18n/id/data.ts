import type { Strings } from '../translation';

export const data: Strings['data'] = {
  title: 'Datamu',
  opening: 'Membuka kosakata dan hasilmu…',
  usageCounts: 'Statistik pemakaian anonim',
  usageCountsDescription: 'Bagikan jumlah harian pemakaian fitur. Tanpa ID dan tanpa teksmu.',
  quarantined_other:
    '{{count}} data tersimpan tidak terbaca dan sudah dipisahkan. Data itu tetap ada di cadanganmu, dan yang lain masih utuh.',
  backup: {
    title: 'Simpan cadangan',
    description: 'Kemajuan, kata, dan setelan dalam satu file.',
    progress: 'Menyiapkan cadangan…',
    tooLarge:
      'Datamu melebihi 100 MB, batas satu cadangan. Kamu tetap bisa mengekspor tiap folder dari Kosakataku.',
  },
  export: {
    title: 'File sudah siap',
    save: 'Simpan ke folder',
    share: 'Bagikan',
    saved: '{{name}} tersimpan.',
  },
  restore: {
    title: 'Pulihkan cadangan',
    checking: 'Memeriksa cadangan…',
    question: 'Pulihkan cadangan ini?',
    exportedAt: 'Disimpan pada {{date, datetime(year: numeric; month: long; day: numeric)}}.',
    sessions_other: 'sesi',
    items_other: 'item',
    folders_other: 'folder',
    warning: 'Semua kemajuan, kata, dan setelan di perangkat ini akan diganti.',
    confirm: 'Ganti semuanya',
    progress: 'Memulihkan…',
    done: 'Cadangan dipulihkan.',
    refused: 'File ini tidak bisa dipulihkan',
    dismiss: 'Oke',
    errors: {
      notBackup: 'File ini bukan cadangan dari aplikasi ini. Tidak ada yang diubah.',
      newerFormat:
        'Cadangan ini dibuat oleh versi yang lebih baru. Perbarui aplikasi dulu. Tidak ada yang diubah.',
      damaged: 'Cadangan ini rusak atau tidak lengkap. Tidak ada yang diubah.',
      tooLarge:
        'File ini melebihi 100 MB, terlalu besar untuk sebuah cadangan. Tidak ada yang diubah.',
    },
  },
  reset: {
    title: 'Hapus semua kemajuan',
    question: 'Hapus semua kemajuan?',
    warning:
      'Tahap, hasil, dan kesalahanmu akan dihapus, dan tidak bisa dikembalikan. Kata dan setelanmu tetap ada.',
    confirmationWord: 'HAPUS',
    prompt: 'Ketik {{word}} untuk konfirmasi',
    confirm: 'Hapus',
    done: 'Kemajuan sudah dihapus.',
  },
};

import type { Strings } from '../translation';

export const addItem: Strings['addItem'] = {
  title: 'Tambah item',
  modeGroup: 'Cara menambah',
  modes: {
    typed: 'Ketik Mandarin',
    translate: 'Dari bahasaku',
    paste: 'Tempel',
    file: 'File',
    photo: 'Foto',
  },
  continue: 'Lanjut',
  reading: 'Membaca daftarmu…',
  typed: {
    placeholder: 'Hanzi atau Pinyin: xi2guan4',
    pickWord: 'Ketuk kata yang kamu maksud di bawah.',
    openKeyboard: 'Ketik dengan Zhuyin',
    composerPlaceholder: 'Kata atau kalimat',
    meaning: 'Arti (boleh kosong)',
  },
  paste: {
    text: 'Teks atau daftar kata',
    help: 'Tiap baris atau kalimat menjadi satu item. Daftar boleh berisi Pinyin dan arti juga.',
  },
  file: {
    help: 'File .txt atau .csv maksimal 1 MB, satu item per baris, boleh dengan arti setelah koma. Hasil ekspor Pleco, Anki, dan spreadsheet bisa langsung dipakai.',
    choose: 'Pilih file',
    encodings: {
      big5: 'Buka sebagai Big5 (Taiwan)',
      gb18030: 'Buka sebagai GB (Tiongkok)',
      shift_jis: 'Buka sebagai Shift JIS (Jepang)',
    },
  },
  importErrors: {
    empty: 'Isinya kosong, tidak ada teks untuk diimpor.',
    tooLarge: 'Ukurannya melebihi 1 MB, batas sekali impor. Bagi dulu, lalu coba lagi.',
    binary: 'Ini bukan file teks. Pilih file .txt atau .csv yang disimpan sebagai UTF-8.',
    workbook:
      'Ini file spreadsheet. Simpan sebagai “CSV UTF-8”, atau salin selnya lalu pakai Tempel.',
    ankiPackage:
      'Ini paket Anki. Di Anki, pilih Ekspor, lalu teks biasa (“Notes in Plain Text”), dan pilih file itu di sini.',
    plecoBackup:
      'Ini XML atau cadangan Pleco. Di Pleco, pilih Export Cards, atur format file ke teks, lalu pilih file itu di sini.',
    document: 'Ini dokumen berformat. Buka, salin teksnya, lalu pakai Tempel.',
    image: 'Ini gambar. Pakai Foto untuk membaca teksnya.',
    archive: 'Ini arsip terkompresi. Ekstrak dulu, lalu pilih file .txt atau .csv di dalamnya.',
    structuredData:
      'Ini data XML atau JSON. Ekspor daftarnya dari aplikasi asal sebagai teks atau CSV.',
    styledSubtitles: 'Ini subtitel SubStation. Simpan sebagai SRT dengan editor subtitel.',
    notUnicode:
      'File ini tidak disimpan sebagai Unicode. Pilih pratinjau yang tampak benar. Jika tidak ada, simpan ulang file sebagai UTF-8.',
    wrongEncoding:
      'Sebagian file tidak terbaca dengan cara itu. Pilih pratinjau lain, atau simpan ulang file sebagai UTF-8.',
    noChinese: 'Tidak ada hanzi dalam teks ini.',
  },
  review: {
    title_other: 'Periksa {{count}} item',
    help: 'Ketuk hanzi yang ditandai untuk mengubah cara bacanya.',
    include: 'Sertakan {{hanzi}}',
    edit: 'Edit {{hanzi}}',
    finishEditing: 'Selesai mengedit',
    alternative: 'Terjemahan lain',
    alternativeWithMeaning: 'Terjemahan lain: {{meaning}}',
    duplicateInFolder: 'Sudah ada di {{name}}: dilewati',
    duplicateInImport: 'Sudah ada di daftar ini: dilewati',
    save_zero: 'Tak ada yang disimpan',
    save_other: 'Simpan {{count}} item',
    saved_other: '{{count}} item disimpan di {{name}}.',
    listedAs: 'Di daftarmu tertulis {{text}}',
    meaningShortened: 'Artinya dipersingkat agar muat.',
    split_other: 'Pecah menjadi {{count}} item',
    splitHelp: 'Untuk memecah item ini, ketik spasi di tempat pemisahnya.',
    addRow: 'Tambah item lain',
    parts:
      'Sekali impor maksimal {{maxRows}} item, jadi daftar ini dibagi menjadi beberapa bagian.',
    part: 'Bagian {{number}}',
    partEnd: 'Sampai baris {{lineNumber, number}} dari {{lineCount, number}}',
    skipPart: 'Lewati bagian ini',
    previousPart: 'Bagian sebelumnya',
    nextPart: 'Bagian berikutnya',
  },
  columns: {
    help: 'Kolom. Ketuk untuk mengubahnya.',
    button: 'Kolom {{number}}, {{example}}: {{role}}',
    question: 'Apa isi kolom {{number}}?',
    discardsEdits: 'Daftar akan dibaca ulang, dan perubahanmu pada itemnya akan hilang.',
    confirm: 'Ubah kolom',
    chineseRequired: 'Pilih kolom yang berisi teks Mandarin.',
    roles: { chinese: 'Mandarin', reading: 'Cara baca', meaning: 'Arti', skip: 'Lewati' },
  },
  leftOut: {
    title_other: '{{count, number}} baris dilewati',
    add: 'Tambah',
    addLine: 'Tambah {{text}}',
    showMore: 'Lihat lainnya',
    reasons: {
      title: 'Sepertinya judul',
      header: 'Sepertinya nama kolom',
      comment: 'Sepertinya komentar atau kategori',
      markup: 'Hanya kode format',
      timestamp: 'Tanggal atau jam',
      attachment: 'Stiker atau lampiran',
      emptyColumn: 'Tidak ada hanzi di kolom Mandarin',
      noChinese: 'Tidak ada hanzi',
    },
  },
};

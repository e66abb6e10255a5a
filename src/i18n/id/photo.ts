import type { Strings } from '../translation';

export const photo: Strings['photo'] = {
  help: 'Potret menu, papan nama, halaman buku, atau obrolan. Foto dibaca di perangkat ini dan tidak dikirim ke mana pun.',
  sources: { camera: 'Ambil foto', library: 'Pilih foto' },
  openSettings: 'Buka setelan perangkat',
  pickErrors: {
    permissionDenied:
      'Aplikasi perlu akses ke kamera atau fotomu untuk membaca teks dari gambar. Kamu bisa mengizinkannya di setelan perangkat.',
    cameraUnavailable: 'Kamera tidak tersedia. Pilih foto saja.',
    failed: 'Kamera atau galeri gagal dibuka. Coba lagi.',
  },
  title: 'Pilih teks',
  image: 'Fotomu, dengan tanda pada baris yang ditemukan',
  excerpt: 'Baris ini di foto',
  reading: 'Membaca foto…',
  instructions: 'Ketuk baris untuk memilihnya. Tarik kotak di sekitar teks yang terlewat.',
  doubtfulInstructions_other:
    '{{count}} baris mungkin salah baca. Ketuk untuk memilih, atau tarik kotak di sekitarnya.',
  doubtfulLine: 'Mungkin salah baca. Bandingkan dengan foto.',
  lines: 'Baris yang ditemukan',
  allLines: 'Semua',
  turn: 'Putar foto',
  downward: 'Teks vertikal',
  showWhole: 'Tampilkan seluruh foto',
  review_other: 'Periksa {{count}} baris',
  adjust: 'Potong atau putar foto',
  retry: 'Coba lagi',
  chooseAnother: 'Pakai foto lain',
  noText: 'Teks tidak ditemukan.',
  noTextAdvice: {
    undecodable:
      'File ini rusak, atau jenis gambarnya tidak bisa dibuka di sini, misalnya HEIC. Pilih JPEG atau PNG, atau buat tangkapan layarnya.',
    engineFailed:
      'Pembaca teks gagal dimuat atau tidak selesai. Di browser, pemakaian pertama perlu internet.',
    tooLong: 'Gambar ini sangat panjang, jadi teksnya kecil. Tarik kotak di satu bagiannya.',
    emptyPhoto: 'Tarik kotak di sekitar teks Mandarin, atau putar foto jika miring.',
    emptyBox:
      'Coba kotak yang lebih pas dengan teks, atau foto yang lebih tajam. Tulisan tangan dan huruf hias tidak bisa dibaca.',
  },
};

import type { Strings } from '../translation';

export const privacy: Strings['privacy'] = {
  title: 'Kebijakan privasi',
  summary:
    'Zhuyin Typing Tutor tanpa akun, tanpa iklan, dan tanpa pelacakan. Hanya dua hal yang dikirim: teks yang kamu minta terjemahkan, dan statistik pemakaian anonim. Keduanya bisa dimatikan di Setelan.',
  sections: {
    device: {
      title: 'Yang tetap di perangkatmu',
      text: 'Kemajuan, kata, setelan, dan semua yang kamu ketik dalam latihan dan obrolan tetap di perangkat ini. Di ponsel atau tablet, semuanya tidak ikut dicadangkan ke iCloud atau Google. Data itu hanya keluar jika kamu menyalinnya, menyimpan cadangan, atau mengekspornya.\n\nFoto dibaca di perangkat dan tidak disimpan. Kosakatamu sendiri dibacakan oleh mesin suara perangkat, dengan suara yang tidak ditandai perlu internet. Pengingat dijadwalkan di perangkat.',
    },
    translation: {
      title: 'Teks yang kamu minta terjemahkan',
      text: 'Saat kamu membuka “Dari bahasaku”, aplikasi menanyakan bahasa yang tersedia ke servernya. Permintaan itu tidak memuat teksmu. Setelah kamu mengizinkan, aplikasi mengirim teks dan bahasanya ke server, yang tidak menyimpan atau mencatatnya.\n\nJika kamus server tidak bisa menerjemahkannya, server dapat meneruskan teks dan bahasanya ke penyedia terjemahan, yaitu layanan AI perusahaan lain. Penyedia tidak menerima hal lain tentangmu, tetapi dapat menyimpan teks itu sesuai ketentuannya sendiri. Jadi, jangan masukkan hal pribadi.',
    },
    usage: {
      title: 'Statistik pemakaian anonim',
      text: 'Paling banyak sekali sehari, aplikasi mengirim data tiap hari yang sudah lewat: tanggalnya, dan berapa kali aplikasi dibuka, sesi diselesaikan, atau kata ditambahkan. Tidak ada ID maupun teksmu. Server menambahkannya ke total semua pengguna pada tanggal itu, dan hanya menyimpan totalnya, tanpa batas waktu. Angka ini menunjukkan fitur yang dipakai, dan tidak dijual atau dibagikan.\n\nStatistik aktif sejak awal. Mematikannya akan menghapus yang belum terkirim. Jika aktif, yang belum terkirim dihapus setelah {{maxReportAgeDays}} hari.',
    },
    server: {
      title: 'Yang dilihat server',
      text: 'Seperti server lain, server ini melihat alamat IP tiap permintaan. Alamat terbaru disimpan di memori untuk membatasi permintaan, dan tidak pernah ditulis ke log atau basis data. Log-nya berisi waktu, jenis, hasil, dan durasi tiap permintaan. Perusahaan penyedia hosting juga melihat alamat itu.\n\nDi browser, aplikasi tidak memasang cookie, dan menyimpan datamu di penyimpanan browser.',
    },
    deletion: {
      title: 'Menghapus datamu',
      text: '“Hapus semua kemajuan” di Setelan menghapus hasil belajarmu, dan kata-katamu bisa dihapus di Kosakataku. Menghapus aplikasi, atau menghapus data situs di browser, akan menghapus semuanya. Server tidak menyimpan apa pun yang terkait denganmu, jadi tidak ada yang perlu dihapus di sana.',
    },
    questions: {
      title: 'Pertanyaan dan perubahan',
      text: 'Kamu bisa menghubungi penerbit lewat halaman aplikasi di App Store atau Google Play. Kebijakan ini bagian dari aplikasi, dan hanya berubah bersama versi baru.',
    },
  },
  consent: {
    title: 'Kirim teks untuk diterjemahkan?',
    message:
      'Teks yang kamu terjemahkan dikirim ke server aplikasi, dan bisa diteruskan ke penyedia terjemahan, yaitu layanan AI perusahaan lain. Ini bisa dimatikan di Setelan.',
    allow: 'Izinkan dan terjemahkan',
    setting: 'Kirim teks untuk diterjemahkan',
    settingDescription: 'Jika mati, “Dari bahasaku” bertanya dulu sebelum mengirim teks.',
  },
};

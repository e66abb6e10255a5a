import type { Strings } from '../translation';

export const intro: Strings['intro'] = {
  zhuyin: {
    title: 'Hai, aku Momo!',
    message:
      'Orang Taiwan mengetik hanzi (huruf Mandarin) menurut bunyinya, dengan 37 simbol Zhuyin. Satu hanzi: maksimal tiga simbol dan satu nada.',
  },
  keyboard: {
    title: 'Satu keyboard untuk seluruh Taiwan',
    message:
      'Namanya Dachen. Simbolnya berurutan dari atas ke bawah, dan tiap hanzi diakhiri tombol nada yang berwarna.',
    diagram: 'Keyboard Dachen, dengan empat tombol nada di baris teratas dan spasi untuk nada 1',
  },
  library: {
    title: 'Jalurmu punya tujuh tahap',
    message:
      'Pustaka menuntunmu dari simbol ke kata, lalu kalimat. Mau dibacakan dengan suara siapa?',
  },
  panelPosition: 'Halaman {{number}} dari {{total}}',
  next: 'Lanjut',
  close: 'Tutup pengantar',
  start: 'Mulai belajar',
};

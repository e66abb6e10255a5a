import type { Strings } from '../translation';

export const settings: Strings['settings'] = {
  language: 'Bahasa',
  languageFailed: 'Bahasa itu gagal dimuat. Periksa koneksimu, lalu coba lagi.',
  sound: 'Audio',
  voice: 'Suara',
  deviceVoice: 'Pakai suara perangkat ini',
  deviceVoiceDescription: 'Untuk kata dan kalimat kursus. Simbol tetap memakai suara di atas.',
  autoplay: 'Putar audio otomatis',
  autoplayDescription: 'Bacakan tiap item saat muncul.',
  help: 'Bantuan saat mengetik',
  hints: 'Petunjuk',
  hintLevels: { always: 'Selalu', afterError: 'Setelah salah', never: 'Mati' },
  pinyin: 'Pinyin',
  keyGuidance: 'Panduan tombol',
  keyGuidanceDescription: 'Sorot tombol yang benar setelah salah tekan.',
  keyboard: 'Keyboard',
  arrangement: 'Susun tombol seperti di',
  arrangements: { iphone: 'iPhone', android: 'Android', computer: 'Komputer' },
  replayIntro: 'Ulangi pengantar',
};

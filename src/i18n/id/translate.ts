import type { Strings } from '../translation';

export const translate: Strings['translate'] = {
  language: 'Bahasa',
  chooseLanguage: 'Terjemahkan dari',
  deviceLanguage: 'Bahasa perangkat ({{languageCode}})',
  text: 'Kata atau kalimat',
  privacy:
    'Teks ini keluar dari perangkatmu: dikirim ke server aplikasi, dan bisa diteruskan ke penyedia terjemahan.',
  submit: 'Terjemahkan',
  working: 'Menerjemahkan…',
  offline: 'Perlu internet.',
  tooLong: 'Maksimal {{maxLength}} karakter.',
  edictCredit: 'Memuat kata dari EDICT, © Electronic Dictionary Research and Development Group.',
  capabilities: {
    loading: 'Memeriksa kemampuan server ini…',
    failed: 'Kemampuan server ini gagal diperiksa. Kamu tetap bisa mencoba.',
    sentences: 'Server ini menerjemahkan kata dan kalimat utuh, dari bahasa apa pun.',
    words:
      'Server ini menerjemahkan kata dan ungkapan umum. Untuk kalimat lain, server memberi saran.',
    languages: 'Bahasanya: {{languages}}',
  },
  suggestions: {
    notice:
      'Tidak ada terjemahan untuk seluruh teks, tapi saran ini mungkin membantu. Masing-masing disimpan dengan arti di bawahnya.',
    words: 'Kata dalam teksmu',
    sentences: 'Kalimat serupa',
    submit: 'Periksa yang dipilih',
  },
  errors: {
    failed: 'Gagal menerjemahkan; coba lagi atau ketik Mandarin langsung.',
    unsupportedLanguage:
      'Server ini tidak bisa menerjemahkan dari {{language}}. Pilih bahasa lain, atau ketik Mandarin langsung.',
    unsupportedText:
      'Server ini tidak punya terjemahannya. Periksa ejaan dan bahasanya, coba kata yang lebih sederhana, atau ketik Mandarin langsung.',
  },
};

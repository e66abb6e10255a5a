import type { Strings } from '../translation';

export const settings: Strings['settings'] = {
  language: 'Ngôn ngữ',
  languageFailed: 'Không tải được ngôn ngữ đó. Hãy kiểm tra mạng rồi thử lại.',
  sound: 'Âm thanh',
  voice: 'Giọng đọc',
  deviceVoice: 'Dùng giọng đọc của máy',
  deviceVoiceDescription: 'Cho các từ và câu của khóa học. Ký hiệu vẫn dùng giọng ở trên.',
  autoplay: 'Tự động phát âm',
  autoplayDescription: 'Đọc mỗi mục khi nó hiện ra.',
  help: 'Trợ giúp khi gõ',
  hints: 'Gợi ý',
  hintLevels: { always: 'Luôn hiện', afterError: 'Khi gõ sai', never: 'Không' },
  pinyin: 'Pinyin',
  keyGuidance: 'Hướng dẫn phím',
  keyGuidanceDescription: 'Làm sáng phím đúng sau khi gõ sai.',
  keyboard: 'Bàn phím',
  arrangement: 'Xếp phím theo kiểu',
  arrangements: { iphone: 'iPhone', android: 'Android', computer: 'Máy tính' },
  replayIntro: 'Xem lại phần mở đầu',
};

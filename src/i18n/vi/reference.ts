import type { Strings } from '../translation';

export const reference: Strings['reference'] = {
  chart: {
    title: 'Bảng ký hiệu',
    summary: 'Đủ 37 ký hiệu và các thanh',
    help: 'Chạm vào ký hiệu để nghe và xem mẹo nhớ.',
    sections: {
      initials: 'Phụ âm đầu',
      vowels: 'Vần',
      compounds: 'Vần hai phím',
      tones: 'Thanh điệu',
    },
    compound: 'Pinyin “{{pinyin}}” gồm hai phím: {{first}} rồi {{second}}.',
    compoundAlone: 'Khi không có phụ âm đầu, nó viết là “{{pinyin}}”.',
    example: '{{hanzi}} {{syllable}} · {{meaning}}',
  },
  guide: {
    title: 'Cài bàn phím Chú âm',
    summary: 'Cho iPhone, Android, macOS và Windows',
    help: 'Máy của bạn đã có sẵn bàn phím Chú âm. Tên các mục có thể hơi khác tùy phiên bản.',
    iphone: {
      name: 'iPhone và iPad',
      open: 'Mở Cài đặt › Cài đặt chung › Bàn phím › Bàn phím › Thêm bàn phím mới.',
      add: 'Chọn Tiếng Trung (Phồn thể), rồi Chú âm (Zhuyin) – Tiêu chuẩn.',
      switch: 'Khi gõ, chạm phím quả địa cầu để chuyển.',
    },
    android: {
      name: 'Android, dùng Gboard',
      open: 'Mở cài đặt Gboard › Ngôn ngữ › Thêm bàn phím.',
      add: 'Chọn Tiếng Trung (Phồn thể) của Đài Loan, rồi bố cục Chú âm (注音).',
      switch: 'Khi gõ, chạm phím quả địa cầu hoặc giữ phím cách để chuyển.',
    },
    macos: {
      name: 'macOS',
      open: 'Mở Cài đặt hệ thống › Bàn phím › Nguồn đầu vào › Sửa.',
      add: 'Bấm +, chọn Tiếng Trung (Phồn thể), rồi Chú âm (Zhuyin) – Phồn thể.',
      switch: 'Bấm Control và phím cách, hoặc phím quả địa cầu, để chuyển.',
    },
    windows: {
      name: 'Windows',
      open: 'Mở Cài đặt › Thời gian & ngôn ngữ › Ngôn ngữ & khu vực › Thêm ngôn ngữ.',
      add: 'Chọn Tiếng Trung (Phồn thể, Đài Loan), trong đó có Microsoft Bopomofo.',
      switch: 'Bấm phím Windows và phím cách để chuyển.',
    },
  },
};

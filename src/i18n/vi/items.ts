import type { Strings } from '../translation';

export const items: Strings['items'] = {
  count_other: '{{count, number}} mục',
  chinese: 'Tiếng Trung',
  meaning: 'Nghĩa',
  unknownReading: '?',
  changeReading: '{{character}}, {{reading}}, đổi cách đọc',
  readingsOf: 'Cách đọc của {{character}}',
  typeReading: 'Tự gõ',
  convertedFromSimplified: 'Đã chuyển {{text}} sang phồn thể',
  dictionaryLoading: 'Đang tải từ điển',
  dictionaryFailed: 'Không tải được từ điển.',
  noVoice: 'Hãy cài giọng đọc tiếng Trung (Đài Loan) trong cài đặt của máy.',
  validationErrors: {
    noChinese: 'Cần ít nhất một chữ Hán.',
    hanziTooLong: 'Phần tiếng Trung chỉ được dài tối đa {{maxLength}} chữ.',
    meaningTooLong: 'Phần nghĩa chỉ được dài tối đa {{maxLength}} ký tự.',
    missingReading: 'Có chữ chưa có cách đọc. Hãy chạm vào đó và gõ Chú âm.',
  },
  entry: {
    title: 'Chú âm của {{character}}',
    instructions: 'Gõ các ký hiệu, rồi bấm phím thanh hoặc phím cách.',
    backspace: 'Xóa ký hiệu cuối',
    notSyllable: 'Tiếng Trung không có âm tiết này.',
  },
};

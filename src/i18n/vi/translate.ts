import type { Strings } from '../translation';

export const translate: Strings['translate'] = {
  language: 'Ngôn ngữ',
  chooseLanguage: 'Dịch từ tiếng nào?',
  deviceLanguage: 'Ngôn ngữ của máy ({{languageCode}})',
  text: 'Từ hoặc câu',
  privacy:
    'Văn bản này sẽ rời khỏi máy: nó được gửi đến máy chủ của ứng dụng, và có thể đến nhà cung cấp dịch thuật.',
  submit: 'Dịch',
  working: 'Đang dịch…',
  offline: 'Cần có mạng.',
  tooLong: 'Chỉ được dài tối đa {{maxLength}} ký tự.',
  edictCredit: 'Có dùng từ của EDICT, © Electronic Dictionary Research and Development Group.',
  capabilities: {
    loading: 'Đang xem máy chủ dịch được gì…',
    failed: 'Chưa biết máy chủ dịch được gì. Bạn vẫn có thể thử.',
    sentences: 'Máy chủ này dịch cả từ lẫn câu của mọi ngôn ngữ.',
    words: 'Máy chủ này dịch từ và các câu có sẵn. Với câu khác, nó đưa ra đề xuất.',
    languages: 'Các ngôn ngữ: {{languages}}',
  },
  suggestions: {
    notice:
      'Không có bản dịch cho cả đoạn, nhưng các đề xuất này có thể giúp bạn. Mỗi mục được lưu với nghĩa ghi bên dưới.',
    words: 'Từ trong văn bản của bạn',
    sentences: 'Câu tương tự',
    submit: 'Xem các mục đã chọn',
  },
  errors: {
    failed: 'Không dịch được; hãy thử lại hoặc gõ thẳng tiếng Trung.',
    unsupportedLanguage:
      'Máy chủ này không dịch được từ {{language}}. Hãy chọn ngôn ngữ khác hoặc gõ thẳng tiếng Trung.',
    unsupportedText:
      'Máy chủ không có bản dịch này. Hãy kiểm tra chính tả và ngôn ngữ, thử từ đơn giản hơn, hoặc gõ thẳng tiếng Trung.',
  },
};

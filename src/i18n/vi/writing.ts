import type { Strings } from '../translation';

export const writing: Strings['writing'] = {
  title: 'Viết tự do',
  summary: 'Gõ tùy thích rồi sao chép, chia sẻ hoặc lưu',
  field: 'Văn bản của bạn',
  placeholder: 'Gõ âm đọc, rồi chạm vào chữ bạn muốn.',
  copy: 'Sao chép',
  copied: 'Đã sao chép.',
  copyFailed: 'Không sao chép được. Hãy thử lại.',
  share: 'Chia sẻ',
  shareFailed: 'Không chia sẻ được. Hãy thử sao chép.',
  save: 'Lưu vào Từ của tôi',
  nothingToSave: 'Hãy viết vài chữ tiếng Trung trước.',
  newLine: 'Xuống dòng',
  clear: 'Xóa hết',
  clearQuestion: 'Xóa hết văn bản của bạn?',
};

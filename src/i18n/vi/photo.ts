import type { Strings } from '../translation';

export const photo: Strings['photo'] = {
  help: 'Hãy chụp thực đơn, biển hiệu, trang sách hoặc tin nhắn. Ảnh được đọc ngay trên máy và không gửi đi đâu cả.',
  sources: { camera: 'Chụp ảnh', library: 'Chọn ảnh' },
  openSettings: 'Mở cài đặt của máy',
  pickErrors: {
    permissionDenied:
      'Ứng dụng cần quyền dùng máy ảnh hoặc kho ảnh để đọc chữ trong ảnh. Bạn có thể cho phép trong cài đặt của máy.',
    cameraUnavailable: 'Không có máy ảnh. Hãy chọn một ảnh có sẵn.',
    failed: 'Không mở được máy ảnh hoặc kho ảnh. Hãy thử lại.',
  },
  title: 'Chọn phần chữ',
  image: 'Ảnh của bạn, có đánh dấu các dòng tìm thấy',
  excerpt: 'Dòng này trong ảnh',
  reading: 'Đang đọc ảnh…',
  instructions: 'Chạm vào dòng để chọn. Kéo khung quanh phần chữ bị sót.',
  doubtfulInstructions_other:
    '{{count}} dòng có thể bị đọc sai. Chạm để chọn, hoặc kéo khung quanh dòng đó.',
  doubtfulLine: 'Có thể bị đọc sai. Hãy so với ảnh.',
  lines: 'Các dòng tìm thấy',
  allLines: 'Tất cả',
  turn: 'Xoay ảnh',
  downward: 'Chữ viết dọc',
  showWhole: 'Hiện cả ảnh',
  review_other: 'Xem lại {{count}} dòng',
  adjust: 'Cắt hoặc xoay ảnh',
  retry: 'Thử lại',
  chooseAnother: 'Dùng ảnh khác',
  noText: 'Không tìm thấy chữ.',
  noTextAdvice: {
    undecodable:
      'Tệp này bị hỏng, hoặc là loại ảnh không mở được ở đây, như HEIC. Hãy chọn ảnh JPEG hoặc PNG, hoặc chụp màn hình ảnh đó.',
    engineFailed:
      'Bộ đọc chữ không tải được hoặc chưa đọc xong. Trên trình duyệt, lần đầu dùng cần có mạng.',
    tooLong: 'Ảnh này quá dài nên chữ rất nhỏ. Hãy kéo khung quanh một phần ảnh.',
    emptyPhoto: 'Hãy kéo khung quanh phần chữ Hán, hoặc xoay lại nếu ảnh nằm ngang.',
    emptyBox:
      'Hãy thử kéo khung sát chữ hơn, hoặc dùng ảnh nét hơn. Ứng dụng không đọc được chữ viết tay và chữ cách điệu.',
  },
};

import type { Strings } from '../translation';

export const common: Strings['common'] = {
  back: 'Quay lại',
  cancel: 'Hủy',
  done: 'Xong',
  next: 'Tiếp: {{title}}',
  save: 'Lưu',
  delete: 'Xóa',
  undo: 'Hoàn tác',
  labelWithValue: '{{label}}: {{value}}',
  exportFailed: 'Không tạo được tệp. Hãy xem máy còn chỗ trống không rồi thử lại.',
  readFailed: 'Không đọc được tệp đó. Hãy thử lại hoặc chọn tệp khác.',
  discard: {
    title: 'Bỏ các thay đổi?',
    message: 'Những gì bạn vừa nhập chưa được lưu.',
    stay: 'Sửa tiếp',
    confirm: 'Bỏ',
  },
  tryAgain: 'Thử lại',
  saveAgain: 'Thử lưu lại',
  percent: '{{value}}%',
  tabs: { library: 'Thư viện', words: 'Từ của tôi', records: 'Kết quả', settings: 'Cài đặt' },
  voices: { female: 'Nữ', male: 'Nam' },
  storageErrors: {
    full: 'Không lưu được vì bộ nhớ máy đã đầy. Hãy dọn bớt rồi thử lại.',
    unavailable:
      'Bộ nhớ bị chặn nên không lưu được gì. Hãy cho phép ứng dụng lưu dữ liệu rồi thử lại.',
    newerFormat:
      'Dữ liệu của bạn được lưu bằng phiên bản mới hơn. Hãy cập nhật ứng dụng để mở. Chưa có gì bị thay đổi.',
    unexpected: 'Đã xảy ra lỗi, chưa có gì bị thay đổi. Hãy thử lại nhé.',
  },
  errors: {
    openTitle: 'Không mở được dữ liệu',
    screenTitle: 'Đã xảy ra lỗi',
    screenMessage: 'Màn hình này gặp sự cố. Tiến độ và các từ đã lưu vẫn an toàn.',
    notFoundTitle: 'Không có gì ở đây',
    notFoundMessage: 'Trang này không tồn tại.',
    backToLibrary: 'Về Thư viện',
  },
};

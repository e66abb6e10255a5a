import type { Strings } from '../translation';

export const data: Strings['data'] = {
  title: 'Dữ liệu của bạn',
  opening: 'Đang mở từ vựng và kết quả…',
  usageCounts: 'Thống kê sử dụng ẩn danh',
  usageCountsDescription:
    'Gửi tổng số lần dùng các tính năng mỗi ngày. Không kèm mã nhận dạng hay chữ bạn gõ.',
  quarantined_other:
    'Có {{count}} bản ghi không đọc được nên đã được để riêng. Chúng vẫn có trong bản sao lưu, và phần còn lại vẫn nguyên vẹn.',
  backup: {
    title: 'Tạo bản sao lưu',
    description: 'Tiến độ, từ và cài đặt trong một tệp.',
    progress: 'Đang tạo bản sao lưu…',
    tooLarge:
      'Dữ liệu của bạn vượt mức 100 MB của một bản sao lưu. Bạn vẫn có thể xuất từng thư mục trong Từ của tôi.',
  },
  export: {
    title: 'Tệp đã sẵn sàng',
    save: 'Lưu vào thư mục',
    share: 'Chia sẻ',
    saved: 'Đã lưu {{name}}.',
  },
  restore: {
    title: 'Khôi phục bản sao lưu',
    checking: 'Đang kiểm tra bản sao lưu…',
    question: 'Khôi phục bản này?',
    exportedAt: 'Lưu ngày {{date, datetime(year: numeric; month: long; day: numeric)}}.',
    sessions_other: 'lượt luyện',
    items_other: 'mục',
    folders_other: 'thư mục',
    warning: 'Toàn bộ tiến độ, từ và cài đặt trên máy này sẽ bị thay thế.',
    confirm: 'Thay thế tất cả',
    progress: 'Đang khôi phục…',
    done: 'Đã khôi phục xong.',
    refused: 'Không khôi phục được tệp này',
    dismiss: 'Đã hiểu',
    errors: {
      notBackup: 'Tệp này không phải bản sao lưu của ứng dụng. Chưa có gì bị thay đổi.',
      newerFormat:
        'Bản sao lưu này được tạo bằng phiên bản mới hơn. Hãy cập nhật ứng dụng trước. Chưa có gì bị thay đổi.',
      damaged: 'Bản sao lưu này bị hỏng hoặc thiếu. Chưa có gì bị thay đổi.',
      tooLarge: 'Tệp này lớn hơn 100 MB nên không thể là bản sao lưu. Chưa có gì bị thay đổi.',
    },
  },
  reset: {
    title: 'Xóa toàn bộ tiến độ',
    question: 'Xóa toàn bộ tiến độ?',
    warning:
      'Các chặng, kết quả và lỗi sai sẽ bị xóa, không thể hoàn tác. Từ và cài đặt của bạn vẫn còn.',
    confirmationWord: 'XOA',
    prompt: 'Gõ {{word}} để xác nhận',
    confirm: 'Xóa',
    done: 'Đã xóa tiến độ.',
  },
};

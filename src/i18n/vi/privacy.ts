import type { Strings } from '../translation';

export const privacy: Strings['privacy'] = {
  title: 'Quyền riêng tư',
  summary:
    'Zhuyin Typing Tutor không có tài khoản, không quảng cáo và không theo dõi. Ứng dụng chỉ gửi đi hai thứ: văn bản bạn nhờ dịch và thống kê sử dụng ẩn danh. Bạn có thể tắt cả hai trong Cài đặt.',
  sections: {
    device: {
      title: 'Những gì ở lại trên máy',
      text: 'Tiến độ, từ, cài đặt và mọi thứ bạn gõ khi luyện tập hay nhắn tin đều ở lại trên máy này. Trên điện thoại và máy tính bảng, chúng không nằm trong bản sao lưu iCloud hay Google. Chúng chỉ rời khỏi máy khi bạn sao chép, tạo bản sao lưu hoặc xuất tệp.\n\nẢnh được đọc ngay trên máy và không được giữ lại. Từ của riêng bạn do bộ đọc của máy phát âm, bằng giọng không bị đánh dấu là cần mạng. Lời nhắc được hẹn giờ ngay trên máy.',
    },
    translation: {
      title: 'Văn bản bạn nhờ dịch',
      text: 'Khi bạn mở “Dịch sang tiếng Trung”, ứng dụng hỏi máy chủ xem có những ngôn ngữ nào. Yêu cầu đó không chứa văn bản của bạn. Sau khi bạn cho phép, ứng dụng gửi văn bản và tên ngôn ngữ đến máy chủ. Máy chủ không lưu và không ghi chúng vào nhật ký.\n\nNếu từ điển của máy chủ không dịch được, máy chủ có thể chuyển văn bản và tên ngôn ngữ cho nhà cung cấp dịch thuật, tức dịch vụ AI của một công ty khác. Họ không nhận được gì khác về bạn, nhưng có thể giữ văn bản theo điều khoản của họ, nên đừng nhập điều gì riêng tư.',
    },
    usage: {
      title: 'Thống kê sử dụng ẩn danh',
      text: 'Tối đa mỗi ngày một lần, ứng dụng gửi số liệu của từng ngày đã qua: ngày nào, bao nhiêu lần mở ứng dụng, luyện xong hoặc thêm từ. Không có mã nhận dạng hay chữ nào bạn gõ. Máy chủ cộng chúng vào tổng của mọi người trong ngày đó và chỉ giữ số tổng, không giới hạn thời gian. Số liệu này cho biết tính năng nào được dùng, không bị bán hay chia sẻ.\n\nThống kê được bật sẵn. Khi bạn tắt, số liệu chưa gửi sẽ bị xóa. Nếu không, số liệu chưa gửi sẽ bị xóa sau {{maxReportAgeDays}} ngày.',
    },
    server: {
      title: 'Máy chủ thấy những gì',
      text: 'Như mọi máy chủ, nó thấy địa chỉ IP của từng yêu cầu. Nó giữ các địa chỉ gần đây trong bộ nhớ tạm để giới hạn số yêu cầu, và không bao giờ ghi chúng vào nhật ký hay cơ sở dữ liệu. Nhật ký gồm thời điểm, loại, kết quả và thời lượng của mỗi yêu cầu. Công ty cho thuê máy chủ cũng thấy các địa chỉ này.\n\nTrên trình duyệt, ứng dụng không đặt cookie và giữ dữ liệu của bạn trong bộ nhớ của trình duyệt.',
    },
    deletion: {
      title: 'Xóa dữ liệu của bạn',
      text: '“Xóa toàn bộ tiến độ” trong Cài đặt sẽ xóa kết quả học; các từ thì xóa trong Từ của tôi. Gỡ ứng dụng, hoặc xóa dữ liệu trang web trên trình duyệt, sẽ xóa tất cả. Máy chủ không lưu gì gắn với bạn, nên ở đó không có gì cần xóa.',
    },
    questions: {
      title: 'Thắc mắc và thay đổi',
      text: 'Bạn có thể liên hệ nhà phát hành qua trang của ứng dụng trên App Store hoặc Google Play. Chính sách này là một phần của ứng dụng và chỉ thay đổi khi có phiên bản mới.',
    },
  },
  consent: {
    title: 'Gửi văn bản đi dịch?',
    message:
      'Văn bản cần dịch sẽ được gửi đến máy chủ của ứng dụng, và có thể chuyển tiếp cho nhà cung cấp dịch thuật, tức dịch vụ AI của một công ty khác. Bạn có thể tắt trong Cài đặt.',
    allow: 'Cho phép và dịch',
    setting: 'Gửi văn bản đi dịch',
    settingDescription: 'Khi tắt, “Dịch sang tiếng Trung” sẽ hỏi bạn trước khi gửi.',
  },
};

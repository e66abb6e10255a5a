import type { Strings } from '../translation';

export const intro: Strings['intro'] = {
  zhuyin: {
    title: 'Chào bạn, mình là Momo!',
    message:
      'Người Đài Loan gõ chữ Hán theo âm đọc, bằng 37 ký hiệu gọi là Chú âm (Zhuyin). Mỗi chữ gồm tối đa ba ký hiệu và một thanh.',
  },
  keyboard: {
    title: 'Cả Đài Loan dùng một bàn phím',
    message:
      'Nó tên là Dachen. Các ký hiệu xếp lần lượt theo cột, và mỗi chữ kết thúc bằng một phím thanh có màu.',
    diagram: 'Bàn phím Dachen, với bốn phím thanh ở hàng trên cùng và phím cách cho thanh 1',
  },
  library: {
    title: 'Lộ trình có bảy chặng',
    message: 'Thư viện dẫn bạn từ ký hiệu đến từ, rồi đến câu. Bạn muốn nghe giọng nào?',
  },
  panelPosition: 'Trang {{number}} trên {{total}}',
  next: 'Tiếp',
  close: 'Đóng phần mở đầu',
  start: 'Bắt đầu học',
};

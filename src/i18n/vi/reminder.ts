import type { Strings } from '../translation';

export const reminder: Strings['reminder'] = {
  setting: 'Nhắc hằng ngày',
  browserLimit: 'Trên trình duyệt, lời nhắc chỉ hiện khi ứng dụng đang mở.',
  time: 'Giờ nhắc',
  timeValue: '{{time, datetime(hour: numeric; minute: 2-digit)}}',
  mayBeLate: 'Android có thể nhắc muộn đến một giờ, trừ khi bạn cho phép ứng dụng đặt báo thức.',
  allowAlarms: 'Cho phép báo thức',
  notificationTitle: 'Đến giờ luyện Chú âm rồi',
  notificationBody: 'Momo đang đợi bạn. Luyện một lượt ngắn để khỏi quên phím nhé.',
  denied:
    'Thông báo chưa được cho phép nên lời nhắc đang tắt. Hãy cho phép trong cài đặt của máy trước.',
  failed: 'Không hẹn giờ được nên lời nhắc đang tắt.',
};

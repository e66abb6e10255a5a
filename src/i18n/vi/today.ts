import type { Strings } from '../translation';

export const today: Strings['today'] = {
  title: 'Hôm nay',
  reviewCount: '{{count}} mục cần ôn',
  reviewAndNewCount: '{{count}} cần ôn, {{newCount}} mới',
  minutes_other: 'Khoảng {{count}} phút',
  start: 'Bắt đầu',
  startLabel: 'Bài luyện hôm nay',
  done: 'Hôm nay xong rồi.',
  moreReady: 'Vẫn còn nữa, nếu bạn muốn.',
  practiseMore: 'Luyện thêm',
  nothingDue: 'Chưa có gì cần ôn.',
  nextReview_other: 'Lần ôn tới là sau {{count}} ngày.',
  learnNew_other: 'Học {{count}} từ mới',
  weekdayInitial: '{{date, datetime(weekday: narrow)}}',
  weekLabel: 'Số ngày đã luyện trong bảy ngày qua: {{count}}',
  sources: {
    title: 'Nội dung cho Hôm nay',
    summary: 'Chọn thư mục và bộ từ',
    help: 'Phần Hôm nay ôn các mục được chọn, và lấy mục mới từ đầu danh sách này. Bỏ chọn không làm mất tiến độ.',
    folders: 'Thư mục của tôi',
  },
  strengths: {
    new: 'Mới',
    seen: 'Đã gặp',
    learning: 'Đang học',
    familiar: 'Đã quen',
    strong: 'Nhớ chắc',
  },
  folder: {
    practise: 'Luyện tập',
    lockedTitle: 'Hãy học hết lộ trình trước',
    lockedMessage_other:
      'Sau chặng 7, bạn sẽ luyện được từ của riêng mình. Còn {{count}} lượt nữa.',
    openPath: 'Đến lộ trình',
  },
};

import type { Strings } from '../translation';

export const picker: Strings['picker'] = {
  title: 'Luyện từ của tôi',
  counter: '{{count}} / {{max}}',
  limitReached: 'Mỗi lượt có tối đa {{max}} mục.',
  start: 'Bắt đầu',
  expand: 'Hiện các mục trong {{name}}',
  collapse: 'Ẩn các mục trong {{name}}',
};

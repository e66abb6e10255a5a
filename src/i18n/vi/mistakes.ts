import type { Strings } from '../translation';

export const mistakes: Strings['mistakes'] = {
  title: 'Lỗi sai',
  count_zero: 'Lỗi sai',
  count_other: '{{count}} lỗi sai',
  empty: 'Không có lỗi cần ôn.',
  emptyMessage: 'Những mục bạn gõ sai khi luyện sẽ nằm ở đây.',
  help: 'Gõ một mục không sai phím nào để xóa nó khỏi đây. Mỗi lượt tối đa {{max}} mục, bắt đầu từ lỗi mới nhất.',
  drill: 'Luyện',
  substitution: 'Gõ {{pressed}} thay vì {{expected}}',
  missCount_other: 'Sai {{count}} lần',
};

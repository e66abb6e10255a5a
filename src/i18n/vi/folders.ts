import type { Strings } from '../translation';

export const folders: Strings['folders'] = {
  unsorted: 'Chưa phân loại',
  folder: 'Thư mục',
  choose: 'Chọn thư mục',
  orNewFolder: 'Hoặc thư mục mới',
  newFolder: 'Thư mục mới',
  name: 'Tên thư mục',
  create: 'Tạo',
  nameErrors: {
    empty: 'Hãy nhập tên.',
    tooLong: 'Tên chỉ được dài tối đa {{maxLength}} ký tự.',
    duplicate: 'Đã có thư mục mang tên này.',
  },
};

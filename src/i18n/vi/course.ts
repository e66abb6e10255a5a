import type { Strings } from '../translation';

export const course: Strings['course'] = {
  stageTitles: {
    stage1: 'Âm và thanh điệu',
    stage2: 'Bạn và tôi',
    stage3: 'Mèo và chó',
    stage4: 'Nhà và tiền',
    stage5: 'Bảy phím cuối',
    stage6: '100 từ',
    stage7: '20 câu',
  },
  roundThemes: {
    people: 'Chào hỏi, con người',
    food: 'Ăn uống',
    transport: 'Đi lại',
    shopping: 'Mua sắm',
    dailyLife: 'Đời sống',
    errands: 'Ra phố',
    messages: 'Nhắn cho bạn bè',
  },
};

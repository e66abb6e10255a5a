import type { Strings } from '../translation';

export const library: Strings['library'] = {
  start: 'Bắt đầu',
  continue: 'Tiếp tục',
  lockedToast: 'Hãy học xong chặng trước đã.',
  stageLabels: {
    locked: 'Chặng {{stageId}}, {{title}}, {{subtitle}}, chưa mở',
    available: 'Chặng {{stageId}}, {{title}}, {{subtitle}}, {{action}}, đã mở',
    completed:
      'Chặng {{stageId}}, {{title}}, {{subtitle}}, độ chính xác cao nhất {{accuracy}}, đã xong',
  },
  nextRound: 'Vòng {{number}} / {{total}}: {{theme}}\nCao nhất: {{accuracy}}',
  chooseRound: 'Chọn một vòng để luyện lại.',
  ownItemsDescription: 'Tối đa {{max}} từ và câu của riêng bạn',
  path: { title: 'Lộ trình', description: 'Đã xong bảy chặng. Luyện lại tùy ý.' },
  chatsDone: 'Đã xong tất cả. Nhắn lại tùy ý.',
  stageKinds: { symbol: 'Bài học', word: 'Từ', sentence: 'Câu' },
  more: {
    title: 'Luyện thêm',
    weakKeys: 'Luyện phím yếu',
    listening: {
      title: 'Luyện nghe',
      description: 'Nghe rồi gõ lại',
      instructions: 'Bạn nghe từng mục, gõ đến đâu chữ hiện ra đến đó.',
    },
  },
  greetings: {
    stage1: 'Cùng bắt đầu với bảy ký hiệu và năm thanh nhé. Rồi bạn sẽ gõ được 媽!',
    stage2: 'Hôm nay có tám phím mới. Rồi bạn sẽ gõ được 你 và 我.',
    stage3: 'Hôm nay có bảy phím mới. Rồi bạn sẽ gõ được 貓. Là mình đó!',
    stage4: 'Hôm nay có tám phím mới. Rồi bạn sẽ gõ được 家 và 錢.',
    stage5: 'Thêm bảy phím nữa là bạn biết cả bàn phím.',
    stage6: 'Bạn biết hết các phím rồi. Giờ đến những từ dùng hằng ngày.',
    stage7: 'Chặng cuối: những câu bạn có thể nhắn thật.',
  },
};

import type { Strings } from '../translation';

export const course: Strings['course'] = {
  stageTitles: {
    stage1: '最初の音と声調',
    stage2: 'あなたと私',
    stage3: '猫と犬',
    stage4: '家とお金',
    stage5: '最後の7つ',
    stage6: '100の単語',
    stage7: '20の文',
  },
  roundThemes: {
    people: 'あいさつと人',
    food: '食べ物と飲み物',
    transport: '移動',
    shopping: '買い物',
    dailyLife: '毎日の暮らし',
    errands: 'お出かけ',
    messages: '友だちに連絡',
  },
};

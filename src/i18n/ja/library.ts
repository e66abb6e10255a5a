import type { Strings } from '../translation';

export const library: Strings['library'] = {
  start: '開始',
  continue: '続ける',
  lockedToast: '先に前のステージをクリアしましょう。',
  stageLabels: {
    locked: 'ステージ{{stageId}}、{{title}}、{{subtitle}}、ロック中',
    available: 'ステージ{{stageId}}、{{title}}、{{subtitle}}、{{action}}、挑戦できます',
    completed: 'ステージ{{stageId}}、{{title}}、{{subtitle}}、最高正解率{{accuracy}}、クリア済み',
  },
  nextRound: 'ラウンド{{number}}/{{total}}\n{{theme}}\n最高：{{accuracy}}',
  chooseRound: 'もう一度やるラウンドを選んでください。',
  ownItemsDescription: '自分の単語や文を{{max}}件まで',
  path: { title: 'コース', description: '全7ステージをクリア。何度でも復習できます。' },
  chatsDone: 'すべて完了。何度でも挑戦できます。',
  stageKinds: { symbol: 'レッスン', word: '単語', sentence: '文' },
  more: {
    title: 'もっと練習',
    weakKeys: '苦手キーの特訓',
    listening: {
      title: 'リスニング',
      description: '聞こえたとおりに打つ',
      instructions: '音声が流れます。打つと漢字が現れます。',
    },
  },
  greetings: {
    stage1: 'まずは7つの符号と5つの声調から。これで“媽”が打てるよ！',
    stage2: '今日は新しいキーが8つ。“你”と“我”が打てるようになるよ。',
    stage3: '今日は新しいキーが7つ。“貓”が打てるよ。私のこと！',
    stage4: '今日は新しいキーが8つ。“家”と“錢”が打てるようになるよ。',
    stage5: 'あと7つで、キーを全部覚えられるよ。',
    stage6: 'キーは全部覚えたね。次は毎日使う単語だよ。',
    stage7: '最後のステージ。そのまま送れる文を打とう。',
  },
};

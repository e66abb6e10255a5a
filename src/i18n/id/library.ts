import type { Strings } from '../translation';

export const library: Strings['library'] = {
  start: 'Mulai',
  continue: 'Lanjut',
  lockedToast: 'Selesaikan dulu tahap sebelumnya.',
  stageLabels: {
    locked: 'Tahap {{stageId}}, {{title}}, {{subtitle}}, terkunci',
    available: 'Tahap {{stageId}}, {{title}}, {{subtitle}}, {{action}}, terbuka',
    completed: 'Tahap {{stageId}}, {{title}}, {{subtitle}}, akurasi terbaik {{accuracy}}, selesai',
  },
  nextRound: 'Babak {{number}} dari {{total}}: {{theme}}\nTerbaik: {{accuracy}}',
  chooseRound: 'Pilih babak untuk diulang.',
  ownItemsDescription: 'Maksimal {{max}} kata dan kalimatmu sendiri',
  path: { title: 'Jalur belajar', description: 'Tujuh tahap selesai. Ulangi sesukamu.' },
  chatsDone: 'Semua selesai. Ulangi sesukamu.',
  stageKinds: { symbol: 'Pelajaran', word: 'Kata', sentence: 'Kalimat' },
  more: {
    title: 'Latihan lain',
    weakKeys: 'Latih tombol lemah',
    listening: {
      title: 'Menyimak',
      description: 'Ketik yang kamu dengar',
      instructions: 'Tiap item dibacakan, dan hanzinya muncul saat kamu mengetik.',
    },
  },
  greetings: {
    stage1: 'Ayo mulai dengan tujuh simbol dan lima nada. Lalu kamu bisa mengetik 媽!',
    stage2: 'Delapan tombol baru hari ini. Lalu kamu bisa mengetik 你 dan 我.',
    stage3: 'Tujuh tombol baru hari ini. Lalu kamu bisa mengetik 貓. Itu aku!',
    stage4: 'Delapan tombol baru hari ini. Lalu kamu bisa mengetik 家 dan 錢.',
    stage5: 'Tujuh lagi, dan kamu kenal seluruh keyboard.',
    stage6: 'Semua tombol sudah kamu kenal. Sekarang, kata sehari-hari.',
    stage7: 'Tahap terakhir: kalimat yang benar-benar bisa kamu kirim.',
  },
};

import type { Strings } from '../translation';

export const course: Strings['course'] = {
  stageTitles: {
    stage1: 'Bunyi dan nada dasar',
    stage2: 'Kamu dan aku',
    stage3: 'Kucing dan anjing',
    stage4: 'Rumah dan uang',
    stage5: 'Tujuh terakhir',
    stage6: '100 kata',
    stage7: '20 kalimat',
  },
  roundThemes: {
    people: 'Salam dan orang',
    food: 'Makan dan minum',
    transport: 'Bepergian',
    shopping: 'Belanja',
    dailyLife: 'Sehari-hari',
    errands: 'Di luar rumah',
    messages: 'Pesan untuk teman',
  },
};

import type { Strings } from '../translation';

export const picker: Strings['picker'] = {
  title: 'Latih kosakataku',
  counter: '{{count}} / {{max}}',
  limitReached: 'Satu sesi maksimal {{max}} item.',
  start: 'Mulai',
  expand: 'Tampilkan item di {{name}}',
  collapse: 'Sembunyikan item di {{name}}',
};

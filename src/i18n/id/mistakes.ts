import type { Strings } from '../translation';

export const mistakes: Strings['mistakes'] = {
  title: 'Kesalahan',
  count_zero: 'Kesalahan',
  count_other: '{{count}} kesalahan',
  empty: 'Tidak ada kesalahan untuk diulang.',
  emptyMessage: 'Item yang salah kamu ketik saat latihan akan muncul di sini.',
  help: 'Ketik item tanpa salah tombol untuk menghapusnya dari sini. Sekali latihan maksimal {{max}}, dari yang terbaru.',
  drill: 'Latih',
  substitution: 'Terketik {{pressed}}, seharusnya {{expected}}',
  missCount_other: '{{count}} kali salah',
};

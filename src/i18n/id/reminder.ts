import type { Strings } from '../translation';

export const reminder: Strings['reminder'] = {
  setting: 'Pengingat harian',
  browserLimit: 'Di browser, pengingat hanya muncul selama aplikasi ini terbuka.',
  time: 'Jam pengingat',
  timeValue: '{{time, datetime(hour: numeric; minute: 2-digit)}}',
  mayBeLate:
    'Pengingat di Android bisa terlambat hingga satu jam, kecuali kamu mengizinkan aplikasi ini menyetel alarm.',
  allowAlarms: 'Izinkan alarm',
  notificationTitle: 'Waktunya berlatih Zhuyin',
  notificationBody: 'Momo menunggu. Satu sesi singkat agar tombolnya tidak terlupa.',
  denied: 'Notifikasi belum diizinkan, jadi pengingat mati. Izinkan dulu di setelan perangkat.',
  failed: 'Pengingat gagal dijadwalkan, jadi dimatikan.',
};

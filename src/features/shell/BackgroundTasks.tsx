import { autorun } from 'mobx';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { showToast } from '../../ui/toast';
import { useIsOnline } from '../../ui/useIsOnline';
import { useToday } from '../../ui/useToday';
import { startLanguageSync } from './languageSync';
import { startReminderSync } from './startReminderSync';

/** Calls `listener` on each return from the background, but not from iOS's "inactive" state. */
function subscribeToResume(listener: () => void): () => void {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && wasInBackground) listener();
    if (appState !== 'inactive') wasInBackground = appState === 'background';
  });
  return () => subscription.remove();
}

/** The work that belongs to no screen. Renders nothing. */
export function BackgroundTasks() {
  const services = useServices();
  const { reminders, usageSink } = services;
  const { settings, usage, data } = useStores();
  const isOnline = useIsOnline();
  const today = useToday();

  useEffect(() => startLanguageSync(settings, services), [settings, services]);
  useEffect(() => startReminderSync(settings, reminders), [settings, reminders]);

  useEffect(() => {
    void usage.recordEvent('app_opened');
    return subscribeToResume(() => void usage.recordEvent('app_opened'));
  }, [usage]);

  useEffect(() => {
    if (isOnline) void usage.sendDueReports(usageSink);
  }, [isOnline, today, usage, usageSink]);

  useEffect(
    () =>
      autorun(() => {
        const count = data.newlyQuarantinedCount;
        if (count > 0) showToast(t('data.quarantined', { count }));
      }),
    [data],
  );

  return null;
}

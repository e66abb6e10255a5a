import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { ListRow } from '../../ui/ListRow';
import { showStorageError } from '../../ui/storageErrors';
import { SwitchRow } from '../../ui/SwitchRow';

interface KeyboardChoiceProps {
  /** Called before the guide opens, so that a dialog can close. */
  onOpenGuide?: () => void;
}

/** The switch to the system keyboard, with the link to its set-up guide. */
export const KeyboardChoice = observer(function KeyboardChoice({
  onOpenGuide,
}: KeyboardChoiceProps) {
  const { settings } = useStores();

  function openGuide(): void {
    onOpenGuide?.();
    router.push('/keyboard-guide');
  }

  return (
    <>
      <SwitchRow
        label={t('chat.keyboard.switch')}
        description={t('chat.keyboard.description')}
        value={settings.current.systemKeyboardOn}
        onChange={(systemKeyboardOn) =>
          settings.updateSettings({ systemKeyboardOn }).catch(showStorageError)
        }
      />
      <ListRow icon={Smartphone} title={t('reference.guide.title')} onPress={openGuide} />
    </>
  );
});

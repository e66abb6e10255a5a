import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Languages from 'lucide-react-native/icons/languages';
import { observer } from 'mobx-react-lite';

import { t } from '../../i18n/i18n';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { useIsOnline } from '../../ui/useIsOnline';
import type { AddItemForm } from './AddItemForm';
import { FilePanel } from './modes/FilePanel';
import { PastePanel } from './modes/PastePanel';
import { PhotoPanel } from './modes/PhotoPanel';
import { TranslatePanel } from './modes/TranslatePanel';
import { TypedPanel } from './modes/TypedPanel';

const MODES = [
  { mode: 'typed', icon: KeyboardIcon, Panel: TypedPanel },
  { mode: 'translate', icon: Languages, Panel: TranslatePanel },
  { mode: 'paste', icon: ClipboardPaste, Panel: PastePanel },
  { mode: 'file', icon: FileText, Panel: FilePanel },
  { mode: 'photo', icon: Camera, Panel: PhotoPanel },
] as const;

export const InputStep = observer(function InputStep({ form }: { form: AddItemForm }) {
  const isOnline = useIsOnline();
  const { Panel } = MODES.find(({ mode }) => mode === form.mode) ?? MODES[0];
  return (
    <Screen title={t('addItem.title')} onBack={navigateBack}>
      <Row wrap role="radiogroup" aria-label={t('addItem.modeGroup')}>
        {MODES.map(({ mode, icon }) => (
          <Chip
            key={mode}
            icon={icon}
            label={t(`addItem.modes.${mode}`)}
            selected={mode === form.mode}
            disabledReason={
              mode === 'translate' && isOnline === false ? t('translate.offline') : undefined
            }
            onPress={() => form.setMode(mode)}
          />
        ))}
      </Row>
      <Panel form={form} />
    </Screen>
  );
});

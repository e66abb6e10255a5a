import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { containsHan } from '../../core/zhuyin/han';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { Chip } from '../../ui/Chip';
import type { Composer } from '../../ui/composer/Composer';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';

interface ActionsProps {
  composer: Composer;
}

function commitText(composer: Composer): string {
  composer.commit();
  return composer.text;
}

export const SharingActions = observer(function SharingActions({ composer }: ActionsProps) {
  const { copyText, shareText } = useServices().textSharing;

  function handleCopy(): void {
    copyText(commitText(composer)).then(
      () => showToast(t('writing.copied')),
      () => showToast(t('writing.copyFailed')),
    );
  }

  function handleShare(): void {
    shareText?.(commitText(composer)).catch(() => showToast(t('writing.shareFailed')));
  }

  const buttonProps = { tinted: true, disabled: composer.isEmpty };
  return (
    <Row>
      <IconButton {...buttonProps} icon={Copy} label={t('writing.copy')} onPress={handleCopy} />
      {shareText && (
        <IconButton
          {...buttonProps}
          icon={Share}
          label={t('writing.share')}
          onPress={handleShare}
        />
      )}
    </Row>
  );
});

export const EditingActions = observer(function EditingActions({
  composer,
  onClear,
}: ActionsProps & { onClear: () => void }) {
  function saveText(): void {
    const text = commitText(composer);
    // The text goes in the fragment, which a browser never sends to the server.
    if (containsHan(text)) router.push(`/add-item#${encodeURIComponent(text)}`);
    else showToast(t('writing.nothingToSave'));
  }

  return (
    <Row wrap style={styles.actions}>
      <Chip icon={Plus} label={t('writing.save')} onPress={saveText} />
      <Row gap="xs">
        <IconButton
          icon={Eraser}
          label={t('writing.clear')}
          disabled={composer.isEmpty}
          onPress={onClear}
        />
        <IconButton
          isRepeatable
          icon={CornerDownLeft}
          label={t('writing.newLine')}
          onPress={() => composer.insertText('\n')}
        />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({ actions: { justifyContent: 'space-between' } });

import { observer } from 'mobx-react-lite';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { t } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { ComposerField } from '../../../ui/composer/ComposerField';
import { Column, Row } from '../../../ui/layout';
import { TextField } from '../../../ui/TextField';
import type { ChatController } from '../ChatController';

interface FieldProps {
  controller: ChatController;
  isActive: boolean;
}

const SystemField = observer(function SystemField({ controller, isActive }: FieldProps) {
  const inputRef = useRef<TextInput>(null);
  const { composer, conversation } = controller;
  const { text, selection } = composer.state;
  const hasSelection = selection.end > selection.start;

  // The field takes the focus back after each step of the conversation.
  useEffect(() => {
    if (isActive) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [isActive, conversation]);

  return (
    <TextField
      ref={inputRef}
      hideLabel
      isChinese
      label={t('chat.reply.field')}
      placeholder={t('chat.reply.field')}
      value={text}
      onChangeText={controller.setDraft}
      // A controlled selection would pin the caret and disturb composition, so it is set only
      // until the native field reports a selection.
      selection={hasSelection ? selection : undefined}
      onSelectionChange={hasSelection ? () => composer.setText(composer.text) : undefined}
      autoComplete="off"
      enterKeyHint="send"
      submitBehavior="submit"
      onSubmitEditing={controller.sendReply}
    />
  );
});

interface ReplyRowProps extends FieldProps {
  usesSystemKeyboard: boolean;
}

export const ReplyRow = observer(function ReplyRow({
  controller,
  usesSystemKeyboard,
  isActive,
}: ReplyRowProps) {
  const { composer } = controller;
  const label = t('chat.reply.field');
  return (
    <Row>
      <Column fill>
        {usesSystemKeyboard ? (
          <SystemField controller={controller} isActive={isActive} />
        ) : (
          <ComposerField composer={composer} label={label} placeholder={label} />
        )}
      </Column>
      <Button
        label={t('chat.reply.send')}
        disabled={composer.isEmpty}
        onPress={controller.sendReply}
      />
    </Row>
  );
});

import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { InputMethod } from '../../core/inputMethod/inputMethod';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { Composer } from '../../ui/composer/Composer';
import { ComposerField } from '../../ui/composer/ComposerField';
import { ComposerKeyboard } from '../../ui/composer/ComposerKeyboard';
import { Row } from '../../ui/layout';
import { useDisabledBackSwipe } from '../../ui/navigation/useDisabledBackSwipe';
import { useLeaveInterceptor } from '../../ui/navigation/useLeaveInterceptor';
import { Screen } from '../../ui/Screen';
import type { AddItemForm } from './AddItemForm';

interface ComposeStepProps {
  form: AddItemForm;
  inputMethod: InputMethod;
}

function createComposer({ form, inputMethod }: ComposeStepProps): Composer {
  const composer = new Composer(inputMethod, {
    onEvent(event) {
      if (event.type === 'pick') form.recordPick(event);
    },
  });
  composer.setText(form.fields.chinese);
  return composer;
}

/** Edits the form's Chinese on the app's keyboard. Every way of leaving keeps the text. */
export const ComposeStep = observer(function ComposeStep({ form, inputMethod }: ComposeStepProps) {
  const { settings } = useStores();
  const [composer] = useState(() => createComposer({ form, inputMethod }));

  function finishComposing(): void {
    composer.commit();
    form.setField('chinese', composer.text);
    form.setActiveInputMethod(null);
  }

  useLeaveInterceptor(true, finishComposing);
  // A thumb on a key would start iOS's back swipe.
  useDisabledBackSwipe();

  return (
    <ComposerKeyboard
      composer={composer}
      arrangement={settings.keyboardArrangement}
      onSubmit={finishComposing}
    >
      <Screen title={t('addItem.title')} onBack={finishComposing}>
        <Row>
          <ComposerField
            composer={composer}
            label={t('items.chinese')}
            placeholder={t('addItem.typed.composerPlaceholder')}
            lineCount={4}
            style={styles.field}
          />
          <Button label={t('common.done')} onPress={finishComposing} />
        </Row>
      </Screen>
    </ComposerKeyboard>
  );
});

const styles = StyleSheet.create({ field: { flex: 1 } });

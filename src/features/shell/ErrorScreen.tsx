import { Button, type ButtonProps } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { Screen } from '../../ui/Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  actions: readonly ButtonProps[];
}

export function ErrorScreen({ title, message, actions }: ErrorScreenProps) {
  return (
    <Screen>
      <CatPanel fill mood="worried" title={title} message={message}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </CatPanel>
    </Screen>
  );
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { SwitchRow } from './SwitchRow';

/** Turns on a switch whose stored value stays off. Returns a function that ends the save. */
async function startSave() {
  let finishSave;
  const save = new Promise((resolve) => (finishSave = resolve));
  render(<SwitchRow label="Autoplay" value={false} onChange={() => save} />);
  await act(async () => fireEvent(screen.getByLabelText('Autoplay'), 'valueChange', true));
  return () => act(async () => finishSave());
}

test('shows the new value while it is being saved', async () => {
  const finishSave = await startSave();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
  await finishSave();
});

test('returns to the stored value if the save does not change it', async () => {
  const finishSave = await startSave();
  await finishSave();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
});

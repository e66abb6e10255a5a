import { expect, getButton, openAppForLearner, test, typeKeys } from './support/app';

function openChat(page, settings = {}) {
  return openAppForLearner(page, { url: '/chat/running-late', completedStageCount: 6, settings });
}

test('a hardware keyboard picks and sends with Enter, also after a click on a message', async ({
  page,
}) => {
  await openChat(page);
  await getButton(page, '我到了，你在哪裡？').click();
  await typeKeys(page, 'ㄨㄛˇㄏㄞˊㄗㄞˋㄐㄧㄝˊㄩㄣˋㄕㄤˋ');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await expect(getButton(page, '還要多久？')).toBeInViewport();
});

test("text from the device's input method replaces only the wrong pick", async ({ page }) => {
  await openChat(page, { systemKeyboardOn: true });
  const field = page.getByRole('textbox', { name: 'Your reply' });
  await field.fill('我還再捷運上');
  await getButton(page, 'Send').click();
  await expect(field).toBeFocused();
  await page.keyboard.insertText('在');
  await expect(field).toHaveValue('我還在捷運上');
});

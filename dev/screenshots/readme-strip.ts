import { openScreen, withSampleApp } from '@/dev/screenshots/sample-app';

void withSampleApp({ locale: 'fr-SN', shop: 'sample' }, async ({ page, signIn }) => {
  const images: string[] = [];

  async function captureScreen(): Promise<void> {
    await page.waitForTimeout(700);
    images.push(
      `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}" style="border-radius: 20px; margin: 6px; outline: 1px solid silver">`,
    );
  }

  await signIn();
  await openScreen(page, '/');
  await captureScreen();
  await openScreen(page, '/sales/create');
  for (const name of ['Pain baguette', 'Pain baguette', 'Riz brisé parfumé'])
    await page.getByText(name, { exact: true }).click();
  await captureScreen();
  await page.getByRole('button', { name: 'Encaisser' }).click();
  await page.getByRole('radio', { name: /^2\s000/ }).click();
  await captureScreen();
  await openScreen(page, '/credit');
  await captureScreen();

  await page.goto('about:blank');
  await page.setContent(`<main style="display: flex; width: max-content">${images.join('')}</main>`);
  await page.setViewportSize({ width: 1600, height: 800 });
  await page.locator('main').screenshot({ path: 'docs/images/screens.png', omitBackground: true });
});

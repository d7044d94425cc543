import { aClass, readWhere } from '../support';
import { chooseFile, expect, test } from '../support/browser';

test('a CSV file longer than one batch is imported whole', async ({ openApp }) => {
  const { id: classId, teacher } = await aClass();
  const rows = Array.from(
    { length: 101 },
    (_, index) => `${index + 1};Turn on the ___.;light;tea;rain;cat;Işığı aç.`,
  );
  const page = await openApp(teacher);
  await page.getByRole('tab', { name: 'Teach' }).click();
  await page.getByRole('button', { name: 'Sentences' }).click();
  await page.getByRole('button', { name: 'Import' }).click();

  await chooseFile(page, 'Choose a CSV or .xlsx file', {
    name: 'book.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n')),
  });
  await page.getByRole('button', { name: 'Import 101 sentences' }).click();

  await expect(page.getByText('101 sentences · Evening A1')).toBeVisible();
  const saved = await readWhere('sentences', 'classId', classId);
  expect(saved.map(({ meaningTr }) => meaningTr)).toEqual(Array(101).fill('Işığı aç.'));
});

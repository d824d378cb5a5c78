import { buildRoster } from '@dev/builders/recordBuilders';

import { expect, test } from './support/fixtures';
import { pressButton } from './support/interactions';
import { openApp } from './support/openApp';

const NAMES_BY_LAST_NAME = `
  Tomi Adeyemi, Sofía Álvarez, Priya Anand, Leo Baker, Zoë Brandt, Wei Chen, Ivy Costa,
  Lucía de la Cruz, Omar Diallo, Nils Eriksen, Ada Fischer, Ben Garcia, Yara Haddad, Hana Ito,
  Kai Jensen, Jin Kim, Ola Kowalski, Eva Lindgren, Amara Mensah, Finn Murphy, Linh Nguyễn,
  Ana Novak, Maya Okafor, Dev Patel, Elena Petrov, Mary Kate Quinn, Sam Reed Jr., Gia Rossi,
  Rui Silva, Ruby Stone, Aiko Tanaka, Ike Udoh, Anouk van der Berg, Max Vogel, Tess Whitford,
  Jada Williams-Cole, Bo Xu, Noor Yilmaz, Carmen Zamora, Mei Zhang`
  .split(',')
  .map(name => name.trim());

// The list is virtualized, so all 40 rows exist only in a window this tall.
test.use({ viewport: { width: 390, height: 2900 } });

test('2. Roster import', async ({ page }) => {
  await openApp(page, { records: { rosters: [buildRoster({ name: 'Winter Combine' })] } });
  await pressButton(page, /^Winter Combine/);

  await pressButton(page, 'Paste names');
  await page
    .getByRole('textbox', { name: 'Names' })
    .fill([...NAMES_BY_LAST_NAME].sort().join('\n'));
  await pressButton(page, 'Check names');
  await pressButton(page, 'Add 40 athletes');

  const rows = page.getByRole('button', {
    name: new RegExp(`^(${NAMES_BY_LAST_NAME.join('|')})$`),
  });
  await expect(rows).toHaveCount(40);
  const namesFromTop = await rows.evaluateAll(elements =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map(element => element.ariaLabel),
  );
  expect(namesFromTop).toEqual(NAMES_BY_LAST_NAME);
});

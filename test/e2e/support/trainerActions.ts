export const findPlaceInput = (page) => page.getByLabel('Search by ZIP code, city or state');

export const findTrainerCards = (page) => page.getByRole('button', {name: /per hour/}).filter({visible: true});

export const findMapPins = (page) => page.getByRole('button', {name: /^\d+ trainers? (at|from) \$/});

export const tapChip = (scope, name) => scope.getByRole('checkbox', {name, exact: true}).click();

export async function searchPlace(page, text) {
  await findPlaceInput(page).click();
  await findPlaceInput(page).fill(text);
  await findPlaceInput(page).press('Enter');
}

export async function openFilterSheet(page) {
  await page.getByRole('button', {name: /^Filters/}).click();
  return page.getByRole('dialog', {name: 'Filters'});
}

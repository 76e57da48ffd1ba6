import fc from 'fast-check';
import {expect, test} from 'vitest';
import {loadZipTable} from '#server/data/zipTable';
import {calculateDistanceMi, findAddressZip} from '#server/rules/addresses';

const zipTable = loadZipTable();

test.each([
  '12 Elm St, Austin, TX 78704',
  '12 elm st austin tx78704',
  '12 Elm St 78704.',
  '12 Elm St, Austin, Texas 78704-1234',
  '12 Elm St, Austin, TX 78704 1234',
  '12 Elm St, Austin, TX 787041234',
  '12 Elm St, Austin, TX 78704, United States',
  '12 Elm St, TX 78704 USA',
  '12 Elm St, 78704 Austin',
  '78704, 12 Elm St',
  '12804 Research Blvd, Austin 78704',
  '12 Elm St 78704 Apt. 10203',
  '12 Elm St #10203, 78704',
  '12 Elm St, 78704 (gate code 10001)',
  '12 Box Elder Ct 78704',
  '12 Elm St, zip code 78704',
  'Austin High parking lot 78704',
])('the ZIP code of "%s" is 78704', (address) => {
  expect(findAddressZip(address, zipTable)).toBe('78704');
});

test.each([
  '12 Elm St, Austin',
  '12804 Research Blvd, Austin, TX',
  'Walnut Creek Park, 12138 N Lamar Blvd',
  '12804 5th St',
  '12 Elm St, Apt 10203',
  '12 Elm St, Austin, TX 7870',
  '12 Elm St, call 5125550100',
])('"%s" has no ZIP code', (address) => {
  expect(findAddressZip(address, zipTable)).toBeUndefined();
});

test('a house or unit number never replaces the ZIP code of a full address', () => {
  const records = [...zipTable.values()];
  const numberArbitrary = fc.integer({min: 1, max: 99_999});
  fc.assert(fc.property(fc.nat(records.length - 1), numberArbitrary, numberArbitrary, (index, houseNumber, unitNumber) => {
    const {zip, city, state} = records[index];
    expect(findAddressZip(`${houseNumber} Elm St, Unit ${unitNumber}, ${city}, ${state} ${zip}`, zipTable)).toBe(zip);
  }));
});

test('a quarter of the equator is 6,218 miles', () => {
  expect(calculateDistanceMi({lat: 0, lng: 0}, {lat: 0, lng: 90})).toBeCloseTo(6218, 0);
});

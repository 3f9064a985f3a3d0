import { addEmailBreaks } from '../../src/utils/addEmailBreaks';
import { addUrlBreaks } from '../../src/utils/addUrlBreaks';

const splitAtBreaks = (text) => text.split('\u200b');

test.each([
  ['ada.lovelace@example.com', ['ada.', 'lovelace', '@example.com']],
  ['ada_lovelace+food@example.com', ['ada_', 'lovelace+', 'food', '@example.com']],
  ['adalovelace1815@example.com', ['adalovelace', '1815', '@example.com']],
  ['ada@mathematics.example.com', ['ada', '@mathematics', '.example.com']],
])('lets the email address %s wrap between its words', (email, expectedParts) => {
  expect(splitAtBreaks(addEmailBreaks(email))).toEqual(expectedParts);
});

test.each([
  ['example.com/recipes/leek_soup', ['example.com/', 'recipes/', 'leek_', 'soup']],
  ['https://creativecommons.org/licenses/', ['https://', 'creativecommons', '.org/', 'licenses/']],
])('lets the URL %s wrap between its words', (url, expectedParts) => {
  expect(splitAtBreaks(addUrlBreaks(url))).toEqual(expectedParts);
});

import { convertToUpperCase } from './convertToUpperCase';

test.each([
  ['Η λέξη της ημέρας', 'Η ΛΕΞΗ ΤΗΣ ΗΜΕΡΑΣ'],
  ['Μαΐου', 'ΜΑΪΟΥ'],
  ['Μάιος', 'ΜΑΪΟΣ'],
  ['Αύριο', 'ΑΥΡΙΟ'],
  ['Café', 'CAFÉ'],
])('%s becomes %s', (text, expectedText) => {
  expect(convertToUpperCase(text)).toBe(expectedText);
});

export const imports = {
  fromSpreadsheet: 'Import from a spreadsheet',
  members: {
    title: 'Import members',
    hints: {
      source: 'Export your customers there, then choose that file as it is.',
      repeat: 'Nobody is added twice, and no balance is doubled.',
    },
    addedCount: 'New members',
    confirm_one: 'Import {{count, number}} member',
    confirm_other: 'Import {{count, number}} members',
    resultMessage:
      'Members sign in with their phone number when they scan your QR. Their notices stay off until they agree to them.',
    showList: 'See members',
  },
  menu: {
    title: 'Import menu',
    hints: {
      source: 'Export your items there, then choose that file as it is. Sizes and other variants become options.',
      repeat: 'Items that are already on your menu stay as they are.',
    },
    addedCount: 'New items',
    confirm_one: 'Import {{count, number}} item',
    confirm_other: 'Import {{count, number}} items',
    resultMessage: 'Customers can order these items now. You can add photos in the menu.',
    showList: 'See the menu',
  },
  steps: { file: 'Choose a spreadsheet', columns: 'Check the columns', preview: 'Review and confirm' },
  fileFormats: 'CSV or Excel (.xlsx), up to 10 MB and 100,000 rows.',
  fileTooLarge: 'This file is larger than 10 MB. Split it into smaller files and import each one.',
  chooseFile: 'Choose file',
  chooseOtherFile: 'Choose another file',
  fieldsTitle: 'What your file can hold',
  fieldsMessage: 'Columns can be in any order. You check them in the next step.',
  requiredField: '{{field}} (required)',
  hintTitles: { source: 'Coming from Square or Loyverse?', repeat: 'Safe to repeat' },
  progress: {
    uploading: 'Sending the file… {{percent}}%',
    parsing: 'Checking every row…',
    committing: 'Importing… A large file can take a minute.',
  },
  sheet: 'Sheet',
  sheetHint: 'One sheet is imported at a time.',
  noColumn: 'Not in this file',
  columnNumber: 'Column {{number}}',
  columnRequired: 'Choose the column that holds this',
  unmappedColumns: "Columns that won't be imported",
  moreFields: 'Show more fields',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  unlistedRows_one: 'And {{count, number}} more row',
  unlistedRows_other: 'And {{count, number}} more rows',
  rowNumber: 'Row {{number}}',
  emptyCell: '(empty)',
  previewMessage: 'Nothing is saved until you confirm.',
  noChanges: 'Nothing in this file can be added. The reasons are below.',
  samplesTitle: 'How the first ones will look',
  issuesTitle: 'Left out',
  resultTitle: 'Import complete',
  totals: {
    updatedCount: 'Existing members credited',
    balance: 'Total of balances',
    points: 'Points, rounded down',
    addedCategoryCount: 'New categories',
    skippedRowCount: 'Rows skipped',
    signOutNote:
      'An existing member who gets a balance is signed out and their PIN is cleared, to keep the money safe.',
  },
  dateOrder: {
    question: 'What does 01/02 mean in this file?',
    day_first: 'Day first: 1 February',
    month_first: 'Month first: January 2',
  },
  decimalMark: {
    question: 'How does this file write decimals?',
    point: 'With a point: 1,234.50',
    comma: 'With a comma: 1.234,50',
  },
  fields: {
    name: 'Name',
    lastName: 'Last name',
    phone: 'Phone',
    points: 'Points',
    balance: 'Balance',
    birthday: 'Birthday',
    category: 'Category',
    price: 'Price',
    cost: 'Cost',
    description: 'Description',
    allergens: 'Allergens',
    handle: "Code shared by an item's variants",
    optionValue1: 'Size or variant',
    optionName1: 'Variant heading',
    optionValue2: 'Second variant',
    optionName2: 'Second variant heading',
    optionValue3: 'Third variant',
    optionName3: 'Third variant heading',
    optionGroups: 'Option groups from a Dishbell export',
    soldOut: 'Sold out',
    available: 'Available for sale',
    archived: 'Archived',
  },
  issues: {
    extra_cells: {
      title: 'More cells than columns',
      remedy:
        'A comma or semicolon inside a value may have split it. Correct the row in your spreadsheet and save it again.',
    },
    value_missing: { title: '{{field}}: missing', remedy: 'Fill it in, then import the file again.' },
    text_damaged: {
      title: '{{field}}: damaged text',
      remedy: 'The cell holds a formula error or lost characters. Type it again.',
    },
    text_too_long: {
      title: '{{field}}: too long',
      remedy: 'Shorten names to 80 characters, allergens to 200 and descriptions to 500.',
    },
    phone_scientific: {
      title: 'Phone: digits were lost',
      remedy:
        'Your spreadsheet shortened these numbers. Format the column as Text and enter them again, or import the original file without saving it first.',
    },
    phone_invalid: {
      title: 'Phone: not a complete number',
      remedy: 'Enter one complete number. Start a foreign number with + and its country code.',
    },
    number_ambiguous: {
      title: '{{field}}: thousands or decimals?',
      remedy: 'Choose above how this file writes decimals to include these rows.',
    },
    number_invalid: { title: '{{field}}: not a number', remedy: 'Enter one plain number, like 12 or 12.50.' },
    number_out_of_range: {
      title: '{{field}}: negative or too large',
      remedy: 'Correct the number, or go back and check that the right column is chosen.',
    },
    too_many_decimals: {
      title: '{{field}}: too many decimals',
      remedy: 'Round it to an amount that can be paid in your currency.',
    },
    currency_mismatch: {
      title: '{{field}}: in another currency',
      remedy: "Convert it to your store's currency, or change the currency in Settings.",
    },
    price_variable: {
      title: 'No fixed price',
      remedy: 'Customers need a price to order. Enter one, then import the file again.',
    },
    date_ambiguous: {
      title: 'Birthday: day or month first?',
      remedy: 'Choose above what 01/02 means to include these rows.',
    },
    date_invalid: { title: 'Birthday: not a date', remedy: 'Write it like 1990-02-14 or 14 Feb, or leave it empty.' },
    boolean_invalid: { title: '{{field}}: not yes or no', remedy: 'Write Yes or No, or leave it empty.' },
    options_invalid: {
      title: "Options can't be read",
      remedy:
        'Give each variant a short name, with at most 50 for one item. Leave an exported “Option groups” cell unchanged, or empty it.',
    },
    variant_invalid: {
      title: 'Another row of this item has a problem',
      remedy: 'An item is imported with all its variants. Correct that row, then import the file again.',
    },
    duplicate: {
      title: '{{field}}: repeated in this file',
      remedy: 'Only the first row is used. If the rows differ, merge them before you import.',
    },
    archived: { title: 'Archived', remedy: 'To import one of these, empty its Archived cell.' },
    history_exists: {
      title: '{{field}}: not added again',
      remedy: "These members keep the amount they have in Dishbell. You can adjust it on the member's page.",
    },
    former_member: {
      title: 'Deleted, or has a new number',
      remedy: 'An import never brings these members back. If one has returned, add them under Members.',
    },
    description_truncated: {
      title: 'End of a long description',
      remedy: 'The item is imported with the first 500 characters.',
    },
    member_exists: { title: 'Already a member', remedy: 'Their details stay as they are.' },
    item_exists: { title: 'Already on your menu', remedy: 'These items and their prices stay as they are.' },
  },
};

export const importsErrors = {
  IMPORT_CONTENT_TOO_LARGE:
    "This file holds too much data to open. Delete the sheets and columns you don't need, or save it as smaller CSV files.",
  IMPORT_TOO_MANY_ROWS:
    'This file has more than {{maxCount, number}} rows. Split it into smaller files and import each one.',
  IMPORT_FILE_EMPTY: 'This sheet has no rows to import. Choose another one.',
  IMPORT_NOT_UTF8:
    "This file isn't a UTF-8 CSV or an .xlsx workbook. Open it in your spreadsheet program and save it as “CSV UTF-8” or .xlsx, without a password.",
  IMPORT_QUOTES_INVALID: 'Row {{rowNumber}} has a stray quotation mark ("). Remove it and choose the file again.',
  IMPORT_WORKBOOK_INVALID:
    "This workbook is damaged or isn't an .xlsx file. Open it in your spreadsheet program and save it as .xlsx or “CSV UTF-8”.",
  IMPORT_QUEUE_FULL: 'Other imports are running. Try again in a minute.',
};

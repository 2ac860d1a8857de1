// Takes away what Node has and Hermes lacks, so that code which needs it fails here and not on a phone.
const LACKING = [
  [
    Intl,
    'PluralRules',
    'Locale',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'supportedValuesOf',
  ],
  [Intl.NumberFormat.prototype, 'formatToParts', 'formatRange'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [globalThis, 'crypto'],
];

for (const [owner, ...names] of LACKING) for (const name of names) delete owner[name];

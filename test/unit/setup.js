require('react-native-reanimated').setUpTests();

// Hermes has none of these, so nothing under test may lean on them.
for (const name of ['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'DisplayNames'])
  delete Intl[name];

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

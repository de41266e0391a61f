export const failures = {
  failure: {
    storageFull: 'Not enough storage',
    damaged: 'This draft is damaged',
    newer: 'This draft was made with a newer version of Dozen. Update the app to open it.',
    unreadable: 'This draft could not be read. Try again in a moment.',
    picker:
      'Those photos could not be opened. One may not be a picture, or may be stored only in the cloud.',
    galleryDenied: 'Allow Dozen to save to your photos, then try again.',
    photoMissing: 'The photo in cell {{cell}} is missing. Place another or clear the cell.',
    photoUnreadable: 'The photo in cell {{cell}} could not be read. Try again, or place another.',
    emptyFile: 'The file is empty.',
    notAPhoto: 'It is damaged or is not a picture.',
    heic: 'It is a HEIC photo, which this device cannot open.',
    tooLarge: 'It is over 250 megapixels or 200 MB.',
    timeout: 'This took too long. Please try again.',
    unknown: 'Something went wrong. Please try again.',
  },
} as const;

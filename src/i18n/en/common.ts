export const common = {
  common: {
    appName: 'Dozen',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    discard: 'Discard',
    done: 'Done',
    ok: 'OK',
    openSettings: 'Open settings',
    pixels: '{{value}} px',
    progress: '{{done}} of {{total}}',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Your drafts are safe, and unsaved work is waiting on Home.',
    home: 'Back to Home',
  },
} as const;

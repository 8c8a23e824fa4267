export const account = {
  onboarding: {
    tagline: 'Name what you find, keep your spots, and know when to head out.',
    start: 'Start',
    offline: 'Internet needed to start',
  },
  name: {
    label: 'What should friends call you?',
    placeholder: 'Your name',
    hint: 'No e-mail, no password.',
    invalid: 'Enter a name of {{min}} to {{max}} characters.',
  },
  profile: {
    copyCode: 'Copy my code {{code}}',
    codeCopied: 'Code copied',
    community: 'Community',
    app: 'App',
    finds: 'Finds',
    findsHint: 'Nearby and latest',
    settings: 'Settings',
    settingsHint: 'Alerts, units, your data',
  },
} as const;

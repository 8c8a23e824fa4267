export const ads = {
  label: 'Ad',
  countdown: 'Ad · {{seconds}} s',
  attribution: 'Ad · {{advertiser}}',
  close: 'Close ad',
  continue: 'Continue to Pinecap',
  learnMore: 'Learn more',
  soundOn: 'Turn sound on',
  soundOff: 'Turn sound off',
  linkFailed: 'That link couldn’t be opened.',
  report: {
    action: 'Report ad',
    title: 'Report this ad',
    message: 'What is wrong with it? You won’t see it again.',
    done: 'Thanks. You won’t see this ad again.',
    reasons: {
      offensive: 'Offensive or not for all ages',
      misleading: 'Misleading or a scam',
      dangerous: 'Dangerous advice or product',
      other: 'Something else',
    },
  },
} as const;

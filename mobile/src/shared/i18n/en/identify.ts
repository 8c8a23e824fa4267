const NOT_COUNTED = 'Your photo is kept, and this didn’t count toward your daily limit.';

export const identify = {
  yourPhoto: 'Your photo',
  tryAgain: 'Try again',
  adHint: 'A short ad plays while we look at your photo.',
  offlineHint: 'Take photos now and identify them later.',
  tip: { title: 'Show cap, gills and stem', cap: 'Cap', gills: 'Gills', stem: 'Stem' },
  guide: { title: 'Species guide', subtitle: 'Look up a species and its lookalikes' },
  quota: {
    remaining: '{{remaining}} of {{limit}} left today',
    limitHint: 'New photos are kept for tomorrow.',
  },
  picker: {
    camera: 'Camera',
    library: 'Library',
    deniedTitle: 'Pinecap can’t use the camera',
    deniedMessage: 'Allow it in your phone’s settings, or choose a photo from your library.',
    unreadable:
      'That photo couldn’t be opened. It may be damaged, or your phone may be full. Try another one.',
  },
  camera: {
    takePhoto: 'Take photo',
    torch: 'Torch',
    review: 'Sharp and well lit?',
    retake: 'Retake',
    usePhoto: 'Use photo',
    startFailed: 'The camera didn’t start. Close other apps that use it, then open it again.',
    captureFailed: 'The photo wasn’t taken. Try once more.',
    storeFailed: 'The photo couldn’t be saved. Free some space on your phone and try again.',
  },
  waiting: {
    title_one: '{{count}} photo waiting',
    title_other: '{{count}} photos waiting',
    identify: 'Identify now',
    offline: 'Waiting for signal',
    savedAt: 'Saved {{time}}',
    undersideSavedAt: 'Underside, saved {{time}}',
    saved: 'Photo saved for later',
  },
  discard: {
    action: 'Discard photo',
    title: 'Discard this photo?',
    message: {
      camera: 'You took it in Pinecap, so there is no copy in your library.',
      library: 'The original stays in your library.',
    },
    confirm: 'Discard',
    done: 'Photo discarded',
  },
  progress: {
    connecting: 'Connecting…',
    uploading: 'Sending your photo…',
    analysing: 'Looking at your photo…',
    done: 'Almost there…',
    hint: 'Your photo is saved. If this takes long, you can go back and finish later.',
  },
  adClosed: {
    title: 'The ad was closed early',
    message: 'Your photo is kept. Tap Try again to see the result, with no second ad.',
  },
  failures: {
    network: {
      title: 'Needs internet',
      message: 'Your photo is kept. You’ll find it on the Identify tab when you have signal.',
    },
    quota_exceeded: {
      title: 'Daily limit of {{limit}} reached, resets at midnight',
      message: 'Your photo is kept. You’ll find it on the Identify tab tomorrow.',
    },
    rate_limited: {
      title: 'Too many tries for now',
      message: 'Your photo is kept. Wait a while, then try again.',
    },
    invalid_photo: {
      title: 'This photo is damaged',
      message: 'Discard it and use another one. It didn’t count toward your daily limit.',
    },
    not_found: {
      title: 'The earlier result was deleted',
      message: 'Try again to identify this photo on its own.',
    },
    identifier_unavailable: { title: 'Identifying is unavailable right now', message: NOT_COUNTED },
    timeout: { title: 'That took too long', message: NOT_COUNTED },
    internal_error: {
      title: 'Something went wrong',
      message: 'Your photo is kept. Trying again costs nothing extra.',
    },
  },
  confidence: {
    label: '{{value}}% confidence',
    low: 'Low confidence, {{value}}%',
    percent: '{{value}}%',
    belowOne: '<1%',
  },
  result: {
    title: 'Result',
    enlargePhoto: 'Enlarge your photo',
    shrinkPhoto: 'Shrink your photo',
    mostLikely_one: 'Most likely',
    mostLikely_other: 'Most likely, from {{count}} photos',
    lowConfidence: 'Low confidence.',
    lowConfidenceAdvice: 'Do not rely on this result.',
    withheld: {
      low_confidence: 'The match is too uncertain to say more.',
      dangerous_runner_up: 'Your photo could also be a poisonous species.',
    },
    dangerousLookalikes: 'Dangerous lookalikes',
    otherLookalikes: 'Other lookalikes',
    lookalikes: 'Lookalikes',
    showAll: 'Show all {{count}}',
    runnerUp: 'Your photo could also be this species',
    lookalikesHint: 'Tap a lookalike to compare. Species not listed here can look similar too.',
    noLookalikes: 'Our guide lists no lookalikes for this species. It may still have some.',
    candidates: 'Other likely species',
    dangerousCandidate: 'Dangerous',
    openGuide: 'Check it in the guide',
    openGuideSubtitle: 'Cap, gills, stem, habitat and season',
    failedMessage: 'Something went wrong on our side. This didn’t count toward your daily limit.',
    saveSpot: 'Save spot here',
    postFind: 'Post as find',
  },
  noMushroom: {
    title: 'No mushroom found',
    message: 'This didn’t count toward your daily limit.',
    tipsTitle: 'Retry with a new photo',
    tips: {
      close: 'Get close, with one mushroom in the middle.',
      angle: 'Shoot from the side, so cap, gills and stem all show.',
      light: 'Use daylight or the torch, and hold still.',
    },
  },
  addPhoto: {
    action: 'Add a photo of the underside',
    title: 'Add a photo',
    tip: 'Show the gills or pores',
    tips: {
      turn: 'Turn the same mushroom over and get close.',
      base: 'Include the whole stem, with any ring or sac at its base.',
    },
    cost: 'We look at your photos together. This counts as one more analysis, and a short ad plays.',
  },
  history: {
    title: 'History',
    recent: 'Recent',
    failed: 'Not identified',
    dangerousMatch: 'Poisonous. Do not eat',
    offline: 'Older results load when you have signal again.',
    emptyTitle: 'Nothing identified yet',
    emptyMessage: 'Every photo you identify is kept here with its result.',
    emptyAction: 'Identify a mushroom',
  },
  delete: {
    action: 'Delete this result',
    rowAction: 'Delete {{name}}',
    title: 'Delete “{{name}}”?',
    message:
      'The photo and result from {{date}} leave your history. Your daily limit doesn’t change, and a find you posted stays.',
    done: 'Result deleted',
  },
  help: {
    link: 'Think someone ate it?',
    linkSubtitle: 'What to do now. Works offline',
    title: 'Poisoning help',
    callNow: 'Call for help now',
    call: 'Call {{number}}',
    callAbroad: 'Abroad? Call {{number}}',
    callFailed: 'The call didn’t start. Dial {{number}} on any phone.',
    doNotWait: 'Do not wait for symptoms.',
    delayedSymptoms:
      'The deadliest mushrooms cause none for hours or even days, and feeling better does not mean it is over.',
    steps: {
      keep: {
        title: 'Keep the mushroom',
        message: 'Take it, any leftovers and your photos to the hospital.',
      },
      noRemedies: {
        title: 'No home remedies',
        message: 'Do not cause vomiting or give medicine unless a doctor says so.',
      },
      tell: {
        title: 'Say what happened',
        message: 'Who ate it, when and how much. Say that the app’s name for it may be wrong.',
      },
      others: {
        title: 'Warn everyone who ate it',
        message: 'They need a doctor too, even if they feel well. For a pet, call a vet.',
      },
    },
    footnote:
      'The number follows your phone’s region setting. Try it even with no bars: an emergency call can use any network in range.',
  },
} as const;

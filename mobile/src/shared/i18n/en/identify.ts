export const identify = {
  yourPhoto: 'Your photo',
  tip: { title: 'Show cap, gills and stem' },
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
} as const;

export const photo = {
  help: 'Photograph a menu, a sign, a textbook page or a chat. The photo is read on this device and never leaves it.',
  sources: { camera: 'Take a photo', library: 'Choose a photo' },
  openSettings: 'Open system settings',
  pickErrors: {
    permissionDenied:
      'The app needs access to the camera or your photos to read text from a picture. You can allow it in system settings.',
    cameraUnavailable: 'No camera is available. Choose a photo instead.',
    failed: 'The camera or your photos couldn’t be opened. Try again.',
  },
  title: 'Choose the text',
  image: 'Your photo, with the lines that were found marked',
  excerpt: 'This line in the photo',
  reading: 'Reading the photo…',
  instructions: 'Tap a line to tick it. Drag a box around text that was missed.',
  doubtfulInstructions_one:
    '{{count}} line may be misread. Tap it to tick it, or drag a box around it.',
  doubtfulInstructions_other:
    '{{count}} lines may be misread. Tap one to tick it, or drag a box around it.',
  doubtfulLine: 'May be misread. Compare it with the photo.',
  lines: 'Lines found',
  allLines: 'All',
  turn: 'Turn the photo',
  downward: 'Text runs down',
  showWhole: 'Show the whole photo',
  review_one: 'Review {{count}} line',
  review_other: 'Review {{count}} lines',
  adjust: 'Crop or turn the photo',
  retry: 'Try again',
  chooseAnother: 'Use another photo',
  noText: 'No text found.',
  noTextAdvice: {
    undecodable:
      'This file is damaged, or is a kind of picture that can’t be opened here, such as HEIC. Choose a JPEG or PNG, or take a screenshot of it.',
    engineFailed:
      'The text reader couldn’t load or finish. In a browser, it needs a connection the first time.',
    tooLong: 'This picture is very long, so its text is small. Drag a box around one part of it.',
    emptyPhoto: 'Drag a box around the Chinese, or turn the photo if it is sideways.',
    emptyBox:
      'Try a box that fits the text closely, or a sharper photo. Handwriting and fancy lettering can’t be read.',
  },
} as const;

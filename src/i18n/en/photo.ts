export const photo = {
  title: 'Place from photo',
  beta: 'Beta',
  framingTitle: 'Fit the whole table in the photo',
  framingHint:
    'Stand at one end and hold the phone high, so that all four cushions and every ball show.',
  privacy: 'Photos never leave your phone.',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose from library',
  placeManually: 'Place balls manually',
  allowCamera: 'Allow camera',
  camera: {
    denied: 'Camera access is off',
    blocked: 'Camera access is off in device settings',
    unavailable: 'No camera is available',
  },
  cameraAlternatives:
    'Choose a photo from your library, or drag the balls into place on the table.',
  detecting: 'Finding the balls…',
  failure: "Couldn't find the balls — drag them into place.",
  failureHint: {
    notFound:
      'Or try another photo that shows all four cushions and only the %{ballCount} balls of %{game}.',
    unreadable: "The photo couldn't be opened. You can also try another one.",
  },
};

export const storage = {
  readFailed:
    "Couldn't read some saved data. It's left untouched, and what you do now is saved too.",
  newerVersion:
    'Some data was saved by a newer Caromline. Update the app to see it.',
  writeFailed: "Couldn't save to this device. Trying again…",
};

export const offlineErrorMessages = {
  storageFailed: 'We couldn’t save this on your phone. Free up some space and try again.',
  localFileMissing: 'A photo or file is no longer on this phone. You’ll need to add it again.',
  queueEntryUnreadable: 'This version of Fanlight can’t read this item. Update the app, or discard it.',
};

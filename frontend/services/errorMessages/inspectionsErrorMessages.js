export const inspectionsErrorMessages = {
  inspectedPropertyIsDraft: 'Finish adding this property before you inspect it.',
  inspectionAlreadySent: 'This inspection was already received, so you can discard this copy.',
  inspectionCommentsClosed: 'Comments are closed, because the tenancy has ended.',
  inspectionFinalised: 'This inspection has already been finalised, so it can’t be changed.',
  inspectionItemUnknown: 'These changes are to items that were never sent.',
  inspectionNotFinal: 'Finalise the inspection before you share it.',
  tooManyInspectionItems: ({ maxCount }) => `An inspection can have up to ${maxCount} items.`,
  tooManyInspectionPhotos: ({ maxCount }) => `An inspection can have up to ${maxCount} photos.`,
};

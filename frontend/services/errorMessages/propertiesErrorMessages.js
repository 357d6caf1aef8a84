export const propertiesErrorMessages = {
  nationRequired: 'Choose which nation the home is in.',
  ownerMissing: 'Choose the owner, or add a new one.',
  ownerNotChangeable: 'The owner of this property can’t be changed from your account.',
  postcodeOutsideUk: 'Fanlight covers the UK only, not the Channel Islands or the Isle of Man.',
  propertyArchived: 'This property is archived. Restore it to make changes.',
  propertyHasTenancies: 'This property has a current or upcoming tenancy. End or cancel it first.',
  propertyInUse: 'This draft already has records. Finish adding it, then archive it instead.',
  propertyNotDraft: 'This property has already been added. You can archive it instead.',
};

/** For each duty that a manager records: its date field in the move-in record, and its guidance. */
export const MOVE_IN_DUTIES = {
  rightToRent: {
    dateField: 'rightToRentDate',
    dateLabel: 'Date checked',
    guidance: 'Check every adult who will live in the home, before the tenancy starts.',
  },
  gasSafetyGiven: {
    dateField: 'gasSafetyGivenDate',
    dateLabel: 'Date given',
    guidance: 'Tenants need their copy before they move in.',
    certificateKind: 'gasSafety',
  },
  epcGiven: {
    dateField: 'epcGivenDate',
    dateLabel: 'Date given',
    guidance: 'Tenants need their copy before they sign.',
    certificateKind: 'epc',
  },
  eicrGiven: {
    dateField: 'eicrGivenDate',
    dateLabel: 'Date given',
    guidance: 'Tenants need their copy before they move in.',
    certificateKind: 'eicr',
  },
  alarmsTested: {
    dateField: 'alarmsTestedDate',
    dateLabel: 'Date tested',
    guidance: 'Test every alarm on the first day of the tenancy.',
  },
  prescribedInformation: {
    dateField: 'prescribedInformationDate',
    dateLabel: 'Date given',
    guidance:
      'This is your deposit scheme’s form and leaflet, which tell tenants how their deposit is held. In England, give it within 30 days of receiving the deposit.',
  },
};

export function createTenancy(values) {
  return {
    id: 'tenancy-1',
    propertyId: 'property-1',
    status: 'active',
    address1: '14 Albion Terrace',
    address: { address1: '14 Albion Terrace', town: 'Leeds', postcode: 'LS6 2AB' },
    nation: 'england',
    roomName: null,
    tenants: [{ id: 'contact-1', name: 'Sam Reed', email: 'sam@example.test', hasAccount: false }],
    startDate: '2025-06-10',
    periodStartDate: '2025-06-10',
    endDate: null,
    nextRentDate: '2027-02-10',
    earliestEndDate: '2027-03-10',
    rentPence: 130_000,
    rentPeriod: 'monthly',
    depositPence: 150_000,
    isAssured: true,
    isAlreadySigned: false,
    signedAt: null,
    ...values,
  };
}

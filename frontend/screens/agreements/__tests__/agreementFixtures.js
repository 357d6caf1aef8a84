export function createSigner(name, overrides) {
  return { id: name, name, role: 'tenant', userId: name, isCurrentUser: false, signedAt: null, ...overrides };
}

/** Return a sent agreement that the current user, a tenant, has yet to sign. */
export function createAgreement(overrides) {
  return {
    id: 'agreement-1',
    tenancyId: 'tenancy-1',
    status: 'sent',
    versionNumber: 1,
    sentAt: '2027-01-10T12:00:00Z',
    premises: '14 Albion Terrace, Leeds, LS6 2AB',
    pdfFileId: 'file-1',
    pdfSha256: 'hash-1',
    consentWording: 'I have read this agreement.',
    signers: [
      createSigner('Siân Ŵyn', { isCurrentUser: true }),
      createSigner('Lena Marsh', { role: 'landlord' }),
    ],
    terms: {
      startDate: '2027-02-01',
      rentPence: 130_000,
      rentPeriod: 'monthly',
      depositPence: 150_000,
      options: { bills: [], extraClauses: [], jointLandlordNames: [] },
    },
    earlierVersions: [],
    timeline: [],
    ...overrides,
  };
}

export function createPdfHandlers(fileId) {
  const metadata = {
    id: fileId,
    name: 'Agreement.pdf',
    mime: 'application/pdf',
    sizeBytes: 900,
    sha256: fileId,
  };
  return { [`GET /files/${fileId}/metadata`]: metadata };
}

import { CERTIFICATE_KINDS } from '../../../utils/compliance';

const STATUS_WORDING = {
  Expired: { suffix: 'has expired', dateLabel: 'Ran out' },
  DueSoon: { suffix: 'is due', dateLabel: 'Runs out' },
  Missing: { suffix: 'is missing' },
};

const createCertificatePathGetter = (kind) => (task) => `properties/${task.refId}/certificates/${kind}`;
const getChecklistPath = (task) => `tenancies/${task.refId}/move-in`;

const certificateTaskKinds = Object.values(CERTIFICATE_KINDS).flatMap(({ key, name, icon }) =>
  Object.entries(STATUS_WORDING).map(([status, { suffix, dateLabel }]) => [
    `${key}${status}`,
    { icon, title: `${name} ${suffix}`, getPath: createCertificatePathGetter(key), dateLabel },
  ]),
);

export const complianceTaskKinds = {
  ...Object.fromEntries(certificateTaskKinds),
  epcRatingTooLow: {
    icon: 'leaf-outline',
    title: 'Energy rating is below E',
    getPath: createCertificatePathGetter('epc'),
  },
  moveInIncomplete: {
    icon: 'checkbox-outline',
    title: 'Finish the move-in checks',
    getPath: getChecklistPath,
    dateLabel: 'Due',
  },
  depositUnprotected: {
    icon: 'shield-outline',
    title: 'Record the deposit’s protection',
    getPath: (task) => `tenancies/${task.refId}/deposit-protection`,
    dateLabel: 'Due',
  },
  rightToRentFollowUp: {
    icon: 'id-card-outline',
    title: 'Check right to rent again',
    getPath: getChecklistPath,
    dateLabel: 'Due',
  },
};

export const PRIVACY_NOTICE_SECTIONS = [
  {
    title: 'What we hold, and why',
    tone: 'info',
    points: [
      {
        icon: 'person-outline',
        title: 'Your account',
        text: 'Your name, email, and any phone number or address you give. We need them to provide the service you asked for. We note the IP address that asks for a sign-in code, to prevent abuse.',
      },
      {
        icon: 'home-outline',
        title: 'Lettings records',
        text: 'Tenancies, documents, repairs, inspections, orders and messages. Your landlord or agent may have added your details. They decide how these records are used, to perform your contract and meet their legal duties, and we hold them on their behalf.',
      },
      {
        icon: 'create-outline',
        title: 'Signatures',
        text: 'Your signature, the time, your IP address and your device, as evidence of what was signed.',
      },
      {
        icon: 'search-outline',
        title: 'References',
        text: 'With your consent, your name and email go to a referencing provider, which returns a report. A person makes the letting decision, never Fanlight.',
      },
    ],
  },
  {
    title: 'Who sees it',
    tone: 'info',
    points: [
      {
        icon: 'people-outline',
        title: 'The people you deal with',
        text: 'Your landlord, their agent, joint tenants and suppliers each see only the records they are part of.',
      },
      {
        icon: 'server-outline',
        title: 'Our providers',
        text: 'The services that host Fanlight, deliver its email and notifications, and take card payments. We don’t store card numbers, sell data or show adverts.',
      },
    ],
  },
  {
    title: 'How long we keep it',
    tone: 'warning',
    points: [
      {
        icon: 'time-outline',
        title: 'Until you ask us to erase it',
        text: 'Expired sign-in codes go within hours, exports after 7 days, and unused uploads and idle sessions after 30 days.',
      },
      {
        icon: 'archive-outline',
        title: 'Agreements and notices',
        text: 'After an erasure, the originals are locked away in case of a legal claim, and deleted six years after the tenancy ends.',
      },
    ],
  },
  {
    title: 'Your rights',
    tone: 'success',
    points: [
      {
        icon: 'download-outline',
        title: 'See, correct and take your data',
        text: 'Open Account to change your details or export your data.',
      },
      {
        icon: 'trash-outline',
        title: 'Have it erased',
        text: 'Request deletion from Account, and we erase it within 28 days. If you have no account, ask your landlord or agent, or email us.',
      },
      {
        icon: 'hand-left-outline',
        title: 'Object or restrict',
        text: 'Email us to object to a use of your data, restrict it or withdraw consent.',
      },
    ],
  },
];

import { AGENT_ROLES, MANAGER_ROLES, SIGNED_IN_ROLES } from '../utils/roles';

/** The help screen's questions, by topic. A topic is shown to its `roles` only. */
export const HELP_TOPICS = [
  {
    title: 'Properties and tenants',
    roles: MANAGER_ROLES,
    articles: {
      'How do I add many properties at once?':
        'Open Properties and choose to import a spreadsheet. Use your own CSV or Excel file, or our template. You see what will be added, and any problems, before anything is saved.',
      'How do I add tenants who already live there?':
        'Open the property, then Tenancies and Add tenants, and choose Already signed. The tenancy is active at once, and inviting the tenants is optional.',
      'How much deposit can I take?':
        'Up to five weeks’ rent for a new tenancy, or one month’s in Northern Ireland. Fanlight shows the cap as you type and won’t save more.',
      'Can I let a house by the room?':
        'Yes. Name the room when you add its tenants. Each room is its own tenancy, and housemates never see each other’s rent or papers.',
      'What if I need to change an agreement after sending it?':
        'Open the agreement and edit it. Any signatures so far stop counting, and everyone signs the new version.',
      'One sharer is leaving. What do I do?':
        'Open the tenancy and choose Change sharers. Fanlight drafts a new tenancy with the same rent and deposit. Once it is signed, the old one ends the day before it starts.',
    },
  },
  {
    title: 'Rent and the law',
    roles: MANAGER_ROLES,
    articles: {
      'How do I increase the rent?':
        'Open the tenancy and choose Increase the rent. Fanlight suggests the earliest valid date, fills in Form 4A and serves it by email, or records that you served it on paper. This is for assured tenancies in England.',
      'Why can’t I choose that start date for the new rent?':
        'The new rent needs two months’ notice, must start at least 12 months after the tenancy began or the last increase, and must start on the first day of a rent period. Any other date would make the notice void.',
      'When will I be reminded about certificates?':
        '60, 30 and 7 days before a gas record, EPC, EICR or HMO licence runs out, and on the day. Open the task to book the check or upload the new certificate.',
      'How do I prove what was done?':
        'Open the tenancy and choose Evidence pack. It is one PDF with the dated history of what was given, signed, served and repaired.',
      'Is this legal advice?':
        'No. Fanlight’s agreement, notice and rules are a reading of the law that no lawyer has reviewed. Take advice if your case is unusual.',
    },
  },
  {
    title: 'Services and inspections',
    roles: MANAGER_ROLES,
    articles: {
      'Why are no suppliers shown?':
        'You see approved suppliers who cover the property’s postcode area. A landlord or agency admin can invite their own supplier from Services.',
      'Who pays for a service or a reference?':
        'You do, never the tenant. The supplier invoices you for an order. A reference is paid by card in the app, and refunded if it can’t be submitted.',
      'Which type of inspection do I need?':
        'Mid-term is the routine visit to any home. HMO adds the management duties and bedroom sizes of a house in multiple occupation. HHSRS, the Housing Health and Safety Rating System, scores the 21 hazards that a council looks for.',
      'Who can see an inspection report?':
        'The landlord and the agency. Tenants see it only if you share it with their tenancy, when you finalise it or later.',
    },
  },
  {
    title: 'Repairs and documents',
    roles: MANAGER_ROLES,
    articles: {
      'How do I deal with a repair?':
        'Open it from Repairs and choose Book a visit to record the date and contractor. The tenants are told. Choose Mark as fixed when it’s done, and they are asked to confirm. Fanlight doesn’t contact the contractor for you.',
      'Can I keep a note from the tenants?':
        'Yes. Switch on Internal note before you add a comment to a repair. Only the landlord and the agency see it.',
      'How do I share a document?':
        'Open the property, then Documents. Choose who can see a document as you add it, or later from its menu. Tenants find it on their Documents tab.',
    },
  },
  {
    title: 'Your agency',
    roles: AGENT_ROLES,
    articles: {
      'How do we add or remove staff?':
        'An admin opens Account, then Agency settings. Invites last 7 days. Someone who is removed loses access at once.',
      'Can a landlord see our other clients?':
        'No. An owner whom you invite from their property sees and works on their own properties only.',
    },
  },
  {
    title: 'Your home',
    roles: ['tenant'],
    articles: {
      'What should I do in an emergency?':
        'If you smell gas, open the windows, leave, and call 0800 111 999. For fire or danger to life, call 999. Then report it as an emergency repair, which shows your landlord’s or agent’s number.',
      'How do I report a repair?':
        'Choose Report a repair on Home. Pick the problem, describe it and add up to 6 photos. When it has been fixed, you can confirm that or reopen it.',
      'I’ve had a rent increase notice. What are my options?':
        'Accept it or challenge it before its start date. If you do nothing, the new rent starts on that date. Challenging in the app only tells your landlord: to have the rent decided, the tribunal must receive form MR1 before the start date.',
      'How do I give notice to move out?':
        'Open your tenancy from Home and choose Give notice. Fanlight shows the earliest date. One joint tenant’s notice ends the tenancy for everyone.',
      'Someone is coming at a time that doesn’t suit me.':
        'For a repair, open it and add a comment. For a safety check or another service, tap the visit on Home and send a message.',
      'What if I disagree with an inspection report?':
        'Open the report from Home and add a comment. It is dated and kept with the report.',
      'Where is my deposit protected?':
        'Your tenancy card on Home shows the scheme and reference, once your landlord or agent has recorded them. If it doesn’t, send them a message.',
      'Can my housemates see my details?':
        'Joint tenants share one tenancy and its papers. Someone who rents another room sees none of your rent, papers or messages.',
    },
  },
  {
    title: 'Orders',
    roles: ['supplier'],
    articles: {
      'Why am I not getting orders?':
        'On the Prices tab, check that you have at least one price and the postcode areas that you cover. An area is the first letters of a postcode, such as LS.',
      'What if I can’t make the date, or can’t get in?':
        'Open the order and propose another date. If nobody let you in, record no access, so that the attempt is dated.',
      'How do I finish an order?':
        'Open it and upload the certificate or report, as a PDF or a photo. The customer gets it at once.',
      'How do I get paid?':
        'Invoice the customer directly, at the price on the order. Fanlight takes no payment for orders.',
    },
  },
  {
    title: 'Your account',
    roles: SIGNED_IN_ROLES,
    articles: {
      'What works without a signal?':
        'Screens that you have opened before. Repairs, messages and inspections show as Pending and are sent when the app is next open and online. Signing, paying and serving a notice need a connection.',
      'Can I use one email address for two roles?':
        'Yes. Accept each invite with the same address, then switch under Your roles in Account. Each role has its own records.',
      'My invite doesn’t work.':
        'An invite works once, for 7 days, and only for the address that it was sent to. Ask whoever invited you to send it again.',
      'How do I get a copy of my data, or delete it?':
        'Both are in Account. Deleting disables your account at once and erases your personal data within 28 days. Signed agreements and served notices are kept without your name.',
    },
  },
];

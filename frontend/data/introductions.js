const PORTFOLIO_PAGE = {
  illustration: 'home',
  title: 'Start with a property',
  message:
    'Add one in a minute, or bring a whole portfolio in from a spreadsheet. Then add its tenants and sign the agreement in the app.',
};
const TASKS_PAGE = {
  illustration: 'checklist',
  title: 'Home tells you what’s next',
  message:
    'Certificates, deposits, repairs and signatures share one list, most urgent first. Each task opens the screen that settles it.',
};
const INSPECTIONS_PAGE = {
  illustration: 'repairs',
  title: 'No signal? Carry on',
  message: 'Inspections, repairs and messages are saved on your phone, and sent when you’re back online.',
};

/** The pages of each role's introduction. */
export const INTRODUCTIONS = {
  agentAdmin: [
    {
      illustration: 'people',
      title: 'Set up your agency',
      message:
        'Tap your initials, then Agency settings, to add your logo and out-of-hours number and invite your team.',
    },
    PORTFOLIO_PAGE,
    TASKS_PAGE,
  ],
  agentStaff: [PORTFOLIO_PAGE, TASKS_PAGE, INSPECTIONS_PAGE],
  landlord: [
    PORTFOLIO_PAGE,
    TASKS_PAGE,
    {
      illustration: 'orders',
      title: 'Book checks at a fixed price',
      message:
        'Order a gas check, an EPC or a tenant reference from Services. Certificates come back to the property by themselves.',
    },
  ],
  tenant: [
    {
      illustration: 'home',
      title: 'Your home, in one place',
      message: 'Home shows your rent, your next rent day, and anything that you need to sign or answer.',
    },
    {
      illustration: 'repairs',
      title: 'Report a repair in a minute',
      message:
        'Add photos, even with no signal, and follow it until it’s fixed. In an emergency we show you who to phone.',
    },
    {
      illustration: 'documents',
      title: 'Your papers stay yours',
      message: 'Your agreement, certificates and reports are under Documents, even after you move out.',
    },
  ],
  supplier: [
    {
      illustration: 'checklist',
      title: 'Set your prices and areas',
      message:
        'Agents and landlords see you once the Prices tab has a service and the postcode areas that you cover.',
    },
    {
      illustration: 'orders',
      title: 'Answer each order',
      message: 'Accept it, decline it or propose another date. Every order has its own conversation.',
    },
    {
      illustration: 'documents',
      title: 'Upload the report to finish',
      message: 'That completes the order and files it with the property. You invoice the customer as usual.',
    },
  ],
};

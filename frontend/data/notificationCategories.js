/** The label and icon of each notification category, in the order of the preferences screen. */
export const NOTIFICATION_CATEGORIES = {
  messages: { label: 'Messages', icon: 'chatbubbles-outline', tone: 'success' },
  maintenance: { label: 'Repairs', icon: 'construct-outline', tone: 'warning' },
  tenancies: { label: 'Tenancies', icon: 'key-outline', tone: 'success' },
  agreements: { label: 'Agreements', icon: 'create-outline', tone: 'info' },
  rentNotices: { label: 'Rent increases', icon: 'trending-up-outline', tone: 'warning' },
  compliance: { label: 'Certificates and deadlines', icon: 'shield-checkmark-outline', tone: 'warning' },
  inspections: { label: 'Inspections', icon: 'clipboard-outline', tone: 'info' },
  documents: { label: 'Documents', icon: 'document-text-outline', tone: 'info' },
  orders: { label: 'Orders and visits', icon: 'calendar-outline', tone: 'success' },
  referencing: { label: 'Referencing', icon: 'id-card-outline', tone: 'info' },
  account: { label: 'Account and invites', icon: 'person-outline', tone: 'neutral' },
};

/** Return the `icon` and `tone` of `notification`. A category from a newer server looks like `account`. */
export function getNotificationIcon({ category, isUrgent }) {
  const { icon, tone } = NOTIFICATION_CATEGORIES[category] ?? NOTIFICATION_CATEGORIES.account;
  return { icon, tone: isUrgent ? 'danger' : tone };
}

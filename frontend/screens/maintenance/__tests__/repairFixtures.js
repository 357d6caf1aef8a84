import { act, fireEvent, screen } from '@testing-library/react-native';

export const HOME = {
  propertyId: 'property-1',
  tenancyId: 'tenancy-1',
  address1: '14 Albion Terrace',
  roomName: null,
  managerName: 'Northgate Lettings',
  emergencyPhone: '0113 496 0123',
};

export const REPAIR = {
  id: 'repair-1',
  createdAt: '2027-01-08T09:00:00Z',
  propertyId: HOME.propertyId,
  address1: HOME.address1,
  category: 'plumbing',
  urgency: 'routine',
  status: 'reported',
  description: 'The kitchen tap drips.',
  photoFileIds: [],
  tenancies: [{ id: HOME.tenancyId, roomName: null }],
  reporterName: 'Siân Evans',
  assigneeId: null,
  contractorName: null,
  contractorPhone: null,
  visitDate: null,
  timeline: [],
  comments: [],
  canComment: true,
  allowedActions: [],
};

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

import CategoryStep from './CategoryStep';
import DetailsStep from './DetailsStep';
import SafetyStep from './SafetyStep';
import UrgencyStep from './UrgencyStep';

const CATEGORY_STEP = {
  key: 'category',
  name: 'Problem',
  Body: CategoryStep,
  fieldNames: ['home', 'category'],
};
const URGENCY_STEP = { key: 'urgency', name: 'Urgency', Body: UrgencyStep, fieldNames: ['urgency'] };
const SAFETY_STEP = { key: 'safety', name: 'Safety', Body: SafetyStep, fieldNames: [] };
const DETAILS_STEP = { key: 'details', name: 'Details', Body: DetailsStep };

/** SAFETY_STEP follows the category for gas, and the urgency for any other emergency. */
export function getSteps(category, urgency) {
  if (category === 'gas') return [CATEGORY_STEP, SAFETY_STEP, URGENCY_STEP, DETAILS_STEP];
  if (urgency === 'emergency') return [CATEGORY_STEP, URGENCY_STEP, SAFETY_STEP, DETAILS_STEP];
  return [CATEGORY_STEP, URGENCY_STEP, DETAILS_STEP];
}

export const BLANK_VALUES = {
  stepKey: CATEGORY_STEP.key,
  home: null,
  audience: null,
  category: null,
  urgency: null,
  description: '',
  photos: [],
  allowsKeyAccess: false,
  accessNotes: '',
};

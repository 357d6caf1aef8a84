export { default as ActionSheet } from './ActionSheet';
export { default as BottomSheet } from './BottomSheet';
export { default as useDisclosure } from './useDisclosure';

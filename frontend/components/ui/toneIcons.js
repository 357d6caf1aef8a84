export const TONE_ICONS = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

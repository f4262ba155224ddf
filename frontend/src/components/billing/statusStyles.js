export const STATUS_STYLES = {
  none: { tone: 'blue', icon: 'sparkles-outline' },
  active: { tone: 'green', icon: 'checkmark-circle-outline' },
  canceling: { tone: 'amber', icon: 'time-outline' },
  pastDue: { tone: 'red', icon: 'card-outline' },
  expired: { tone: 'red', icon: 'lock-closed-outline' },
};

export const period = {
  types: { day: 'Day', week: 'Week', month: 'Month', custom: 'Custom' },
  previous: 'Previous period',
  next: 'Next period',
  customTitle: 'Choose dates',
  startDate: 'First day',
  endDate: 'Last day',
  apply: 'Show these dates',
};

export const periodErrors = { PERIOD_INVALID: 'Choose a day on or after the first day, within three years' };

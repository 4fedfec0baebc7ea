import type * as en from '../en/period';

export const period: typeof en.period = {
  types: { day: 'Día', week: 'Semana', month: 'Mes', custom: 'Fechas' },
  previous: 'Periodo anterior',
  next: 'Periodo siguiente',
  customTitle: 'Elige las fechas',
  startDate: 'Primer día',
  endDate: 'Último día',
  apply: 'Ver estas fechas',
};

export const periodErrors: typeof en.periodErrors = {
  PERIOD_INVALID: 'Elige un último día entre el primero y tres años después',
};

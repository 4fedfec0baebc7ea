import type * as en from '../en/period';

export const period: typeof en.period = {
  types: { day: '日', week: '周', month: '月', custom: '自定义' },
  previous: '上一期',
  next: '下一期',
  customTitle: '选择日期',
  startDate: '开始日期',
  endDate: '结束日期',
  apply: '查看这段时间',
};

export const periodErrors: typeof en.periodErrors = { PERIOD_INVALID: '结束日期不能早于开始日期，且跨度不超过三年' };

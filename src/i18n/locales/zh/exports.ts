import type * as en from '../en/exports';

export const exports: typeof en.exports = {
  title: '导出',
  importAndExport: '导入与导出',
  members: '导出会员',
  menu: '导出菜单',
  ledger: '导出这些账目',
  report: '导出此报表',
  orders: '导出本期订单',
  fileNames: { members: '会员', menu: '菜单', orders: '订单', ledger: '账目', report: '报表' },
};

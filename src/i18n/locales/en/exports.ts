export const exports = {
  title: 'Export',
  importAndExport: 'Import and export',
  members: 'Export members',
  menu: 'Export menu',
  ledger: 'Export these entries',
  report: 'Export this report',
  orders: "Export this period's orders",
  fileNames: { members: 'members', menu: 'menu', orders: 'orders', ledger: 'accounts', report: 'report' },
};

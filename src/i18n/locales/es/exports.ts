import type * as en from '../en/exports';

export const exports: typeof en.exports = {
  title: 'Exportar',
  importAndExport: 'Importar y exportar',
  members: 'Exportar socios',
  menu: 'Exportar carta',
  ledger: 'Exportar estos movimientos',
  report: 'Exportar este informe',
  orders: 'Exportar los pedidos del periodo',
  fileNames: { members: 'socios', menu: 'carta', orders: 'pedidos', ledger: 'cuentas', report: 'informe' },
};

import type * as en from '../en/more';

export const more: typeof en.more = {
  destinations: {
    menu: { title: '菜单', description: '菜品与价格' },
    reservations: { title: '订座', description: '按日期查看' },
    accounts: { title: '账目', description: '收入与支出' },
    storeQr: { title: '门店二维码', description: '分享点餐页面' },
    kitchen: { title: '后厨', description: '待制作的订单' },
    tableBills: { title: '餐桌账单', description: '未结账的订单' },
    closeDay: { title: '日结', description: '清点现金' },
    staff: { title: '员工与角色', description: '人员与权限' },
    auditLog: { title: '操作记录', description: '谁改了什么' },
    settings: { title: '设置', description: '语言与声音' },
  },
  storeSettings: '营业时间、配送、语音',
  soldOutCount_one: '{{count}} 道售罄',
  soldOutCount_other: '{{count}} 道售罄',
  pendingCount_one: '{{count}} 个待确认',
  pendingCount_other: '{{count}} 个待确认',
  preparingCount_one: '{{count}} 单制作中',
  preparingCount_other: '{{count}} 单制作中',
  diningTableCount_one: '{{count}} 张桌',
  diningTableCount_other: '{{count}} 张桌',
  incomeToday: '今日收入 {{amount}}',
  lastClosed: '上次日结：{{date}}',
};

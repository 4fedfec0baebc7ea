import type * as en from '../en/display';

export const display: typeof en.display = {
  preparing: '制作中',
  ready: '请取餐',
  nonePreparing: '暂无制作中的订单',
  noneReady: '餐备好后，您的号码会显示在这里',
  fullScreen: '全屏',
  reconnecting: '正在重新连接，号码可能不是最新的。',
  invalidLinkTitle: '此叫号屏链接已失效',
  invalidLinkMessage: '请在 Dishbell 应用的门店二维码页面获取最新链接。',
};

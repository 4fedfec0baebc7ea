import type * as en from '../en/alerts';

export const alerts: typeof en.alerts = {
  ordersArrived_one: '收到新订单 {{numbers}}',
  ordersArrived_other: '收到 {{count}} 个新订单',
  ordersCancelled_one: '订单 {{numbers}} 已取消',
  ordersCancelled_other: '订单 {{numbers}} 已取消',
  reservationsArrived_one: '新订座：{{partySize}} 位，{{time}}',
  reservationsArrived_other: '收到 {{count}} 个新订座',
  onlyWhileOpen: '仅在应用打开时才会显示新订单。',
  notificationsOff: '通知已关闭，仅在应用打开时才会显示新订单。',
  soundPrompt: '来单时播放提示音',
  turnOnSound: '开启声音',
  soundTest: '测试声音',
  soundTestHint: '播放提示音和语音叫号。听不到？请调高媒体音量。',
};

import type * as en from '../en/common';

export const common: typeof en.common = {
  back: '返回',
  cancel: '取消',
  close: '关闭',
  loading: '加载中',
  save: '保存',
  showMore: '显示更多',
  today: '今天',
  tryAgain: '重试',
  language: '语言',
  increase: '增加{{name}}',
  decrease: '减少{{name}}',
  loadFailed: '加载失败',
  unknownError: '出了点问题，请重试。',
  storeNotFoundTitle: '找不到这家门店',
  storeNotFoundMessage: '请检查链接，或重新扫描二维码。',
  tabs: { menu: '菜单', book: '订座', account: '我的账户' },
  registration: {
    title: '加入{{storeName}}',
    message: '已是会员？输入同一手机号即可登录。',
    phone: '手机号',
    name: '姓名',
    consent: '我同意{{storeName}}保存我的姓名和手机号，并向我发送订单和优惠通知。我可以随时关闭通知。',
    submit: '继续',
    nameRequired: '请输入姓名',
    consentRequired: '请勾选后继续',
  },
};

export const commonErrors: typeof en.commonErrors = {
  UNREACHABLE: '无法连接门店，请重试',
  INTERNAL_ERROR: '无法连接门店，请重试',
  UNAUTHENTICATED: '请重新登录。',
  NOT_FOUND: '该内容不可用。',
  VALIDATION_FAILED: '您填写的内容有误，请检查后重试。',
  PHONE_INVALID: '请输入完整的手机号',
  RATE_LIMITED: '尝试次数过多，请稍后再试。',
  IDEMPOTENCY_KEY_REUSED: '上一次提交已成功，请先核对再重试。',
  REQUEST_ALREADY_APPLIED: '上一次提交已成功，请先核对再重试。',
};

import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  tagline: '订单、会员、账目，一处管理',
  signIn: '登录',
  email: '邮箱',
  emailMessage: '我们会向您的邮箱发送 6 位验证码。',
  emailPlaceholder: 'you@example.com',
  emailInvalid: '请输入邮箱，例如 you@example.com',
  sendCode: '发送验证码',
  code: '6 位验证码',
  codeTitle: '请查收邮件',
  codeMessage: '验证码已发送至 {{email}}。',
  codeIncomplete: '请输入完整的 6 位数字',
  codeResent: '新的验证码已发送',
  resendCode: '重新发送',
  changeEmail: '更换邮箱',
  sessionFailed: '无法打开您的门店',
  welcomeTitle: '欢迎',
  welcomeMessage: '您已使用 {{email}} 登录。请创建门店，或加入您工作的门店。',
  createStore: '创建门店',
  joinStore: '使用邀请码加入',
  signOutTitle: '退出 Dishbell？',
  signOutMessage: '此设备将不再显示新订单，门店数据不会丢失。',
  signOutWithoutStoreMessage: '您可以随时用邮箱重新登录。',
};

export const authErrors: typeof en.authErrors = {
  SIGN_IN_CODE_INVALID: '验证码不正确，请查看最新的邮件。',
  SIGN_IN_CODE_EXPIRED: '验证码已失效，请点击“重新发送”。',
  EMAIL_UNAVAILABLE: '邮件暂时无法发送，请稍后重试。',
};

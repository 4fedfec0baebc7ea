import type * as en from '../en/errorPage';

export const errorPage: typeof en.errorPage = {
  title: '页面加载失败',
  message: '请检查网络后重新加载，购物车已保存。',
  reload: '重新加载',
};
